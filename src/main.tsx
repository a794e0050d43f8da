import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createNativeAdapters } from '@/core/adapters/createNativeAdapters';
import { registerHeadlessTasks } from '@/registerHeadlessTasks';

const adapters = createNativeAdapters();
registerHeadlessTasks(adapters);
registerRootComponent(() => <App adapters={adapters} />);
