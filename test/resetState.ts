import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { Paths } from 'expo-file-system';

import { queryClient } from '@/core/api/queryClient';
import { resetPersistedStores } from '@/core/storage/persistedStores';

import { setLocationPermission, setSystemLocale } from './device';
import { NOW } from './factories';
import { resetNotificationCenter } from './fakeNotifications';

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await resetPersistedStores();
  await AsyncStorage.clear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
    entry.delete();
  }
  jest.clearAllMocks();
  resetNotificationCenter();
  setSystemLocale();
  setLocationPermission(false);
});
