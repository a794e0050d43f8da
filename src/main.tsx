import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createNativeAdapters } from '@/core/adapters/createNativeAdapters';

const adapters = createNativeAdapters();
registerRootComponent(() => <App adapters={adapters} />);
