import { useAlertsStore } from './stores/alertsStore';
import { useDeviceStore } from './stores/deviceStore';
import { useFavouritesStore } from './stores/favouritesStore';
import { useHiddenReportsStore } from './stores/hiddenReportsStore';
import { useLocationStore } from './stores/locationStore';
import { useReportDraftStore } from './stores/reportDraftStore';
import { useReportQueueStore } from './stores/reportQueueStore';
import { useSettingsStore } from './stores/settingsStore';
import { useWidgetStore } from './stores/widgetStore';

type PersistedStore = {
  persist: { rehydrate(): Promise<void> | void };
  getInitialState(): object;
  setState(state: object): unknown;
};

const persistedStores: PersistedStore[] = [
  useAlertsStore,
  useDeviceStore,
  useFavouritesStore,
  useHiddenReportsStore,
  useLocationStore,
  useReportDraftStore,
  useReportQueueStore,
  useSettingsStore,
  useWidgetStore,
];

let hydration: Promise<unknown> | undefined;

/** Reads all stores from storage, once per process. Await it before any store is used. */
export async function hydratePersistedStores(): Promise<void> {
  hydration ??= Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
  await hydration;
}

export async function resetPersistedStores(): Promise<void> {
  await Promise.all(persistedStores.map((store) => store.setState(store.getInitialState())));
}
