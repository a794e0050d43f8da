import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createNativeAdapters } from '@/core/adapters/createNativeAdapters';

import { DevelopmentApp } from '../DevelopmentApp';

const adapters = createNativeAdapters();
registerRootComponent(() => <DevelopmentApp adapters={adapters} />);
