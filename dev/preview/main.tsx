import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createPreviewAdapters } from './createPreviewAdapters';
import { DevelopmentApp } from '../DevelopmentApp';

const adapters = createPreviewAdapters();
registerRootComponent(() => <DevelopmentApp adapters={adapters} />);
