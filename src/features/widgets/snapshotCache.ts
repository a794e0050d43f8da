import AsyncStorage from '@react-native-async-storage/async-storage';
import { getUnixTime } from 'date-fns/getUnixTime';

import { useWidgetStore } from '@/core/storage/stores/widgetStore';

import type { WidgetSnapshot } from './snapshot';

const KEY_PREFIX = 'enxuto.widgetSnapshot.';

/** Increment when `WidgetSnapshot` changes shape; old snapshots are then fetched again. */
const CACHE_FORMAT_VERSION = 1;

function getCacheKey(spotId: string): string {
  return `${KEY_PREFIX}${CACHE_FORMAT_VERSION}.${spotId}`;
}

export async function writeSnapshot(spotId: string, snapshot: WidgetSnapshot): Promise<void> {
  await AsyncStorage.setItem(getCacheKey(spotId), JSON.stringify(snapshot));
}

/** Returns null for an unreadable snapshot, and erases the image of an expired photo. */
export async function readSnapshot(spotId: string): Promise<WidgetSnapshot | null> {
  const snapshot = await AsyncStorage.getItem(getCacheKey(spotId))
    .then((json): WidgetSnapshot | null => JSON.parse(json ?? 'null'))
    .catch(() => null);
  if (snapshot?.image && getUnixTime(Date.now()) >= (snapshot.timeline?.photo?.expiresAt ?? 0)) {
    snapshot.image = null;
    await writeSnapshot(spotId, snapshot);
  }
  return snapshot;
}

export async function deleteUnusedSnapshots(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const usedKeys = Object.values(useWidgetStore.getState().spotIdsByWidgetId)
    .filter((spotId) => spotId !== null)
    .map(getCacheKey);
  const unusedKeys = keys.filter((key) => key.startsWith(KEY_PREFIX) && !usedKeys.includes(key));
  await Promise.all(unusedKeys.map((key) => AsyncStorage.removeItem(key)));
}
