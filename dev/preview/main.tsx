import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { registerHeadlessTasks } from '@/registerHeadlessTasks';

import { createPreviewAdapters } from './createPreviewAdapters';
import { DevelopmentApp } from '../DevelopmentApp';
import { emulateFontScale } from './emulateFontScale';
import { NativeLayout } from './NativeLayout';
import { FakePushGateway } from '../stand-ins/FakePushGateway';
import { PinImageCache } from '../stand-ins/map/PinImageCache';

const pushGateway = new FakePushGateway();
// Call `emitTestMessage()` in the browser's console.
Object.assign(globalThis, { emitTestMessage: () => pushGateway.emitTestMessage() });

// Set `localStorage.fontScale = 2` in the browser's console and reload.
const fontScale = localStorage.getItem('fontScale');
if (fontScale !== null) {
  emulateFontScale(Number(fontScale));
}

const adapters = createPreviewAdapters(pushGateway);
registerHeadlessTasks(adapters);
registerRootComponent(() => (
  <NativeLayout>
    <DevelopmentApp adapters={adapters} />
    <PinImageCache />
  </NativeLayout>
));
