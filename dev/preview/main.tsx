import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { registerHeadlessTasks } from '@/registerHeadlessTasks';

import { createPreviewAdapters } from './createPreviewAdapters';
import { DevelopmentApp } from '../DevelopmentApp';
import { FakePushGateway } from '../stand-ins/FakePushGateway';

const pushGateway = new FakePushGateway();
// Call `emitTestMessage()` in the browser's console.
Object.assign(globalThis, { emitTestMessage: () => pushGateway.emitTestMessage() });

const adapters = createPreviewAdapters(pushGateway);
registerHeadlessTasks(adapters);
registerRootComponent(() => <DevelopmentApp adapters={adapters} />);
