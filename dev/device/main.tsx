import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { createNativeAdapters } from '@/core/adapters/createNativeAdapters';
import { registerHeadlessTasks } from '@/registerHeadlessTasks';

import { DevelopmentApp } from '../DevelopmentApp';
import { FakePushGateway } from '../stand-ins/FakePushGateway';

const nativeAdapters = createNativeAdapters();
const pushGateway = new FakePushGateway(nativeAdapters.pushGateway);
void registerDevMenuItems([
  { name: 'Emit test message', callback: () => pushGateway.emitTestMessage() },
]);

const adapters = { ...nativeAdapters, pushGateway };
registerHeadlessTasks(adapters);
registerRootComponent(() => <DevelopmentApp adapters={adapters} />);
