import { readdirSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { hydratePersistedStores } from './persistedStores';

// Phones hold data in this format. Never edit it: add a migration and the new version's data.
const FORMAT_VERSION_1 = {
  'enxuto.alerts': {
    alerts: [{ spotId: 'monsanto', notifyAt: 1815217200000, estimateComputedAt: 1815214200000 }],
  },
  'enxuto.device': { deviceHash: '7c9e6679-7425-40de-944b-e07fc1f90ae7' },
  'enxuto.favourites': { spotIds: ['monsanto'] },
  'enxuto.hiddenReports': { reportIds: ['flagged'] },
  'enxuto.location': { preference: 'on', lastPosition: { lat: 38.7, lon: -9.1 } },
  'enxuto.reportDraft': {
    draft: {
      spotId: 'monsanto',
      values: { state: 'damp', tags: ['leaves'], note: 'Folhas.' },
      photos: [{ path: 'ramp.jpg', width: 1600, height: 1200 }],
      savedAt: 1815214200000,
    },
  },
  'enxuto.reportQueue': {
    queuedReports: [
      {
        id: 'queued',
        spotId: 'monsanto',
        spotName: 'Skatepark de Monsanto',
        state: 'damp',
        tags: ['wetPatches'],
        note: 'Quase seco.',
        noteLang: 'pt',
        photoPaths: ['bowl.jpg'],
        observedAt: 1815214200000,
        failedAttemptCount: 3,
        failure: 'unreachable',
      },
    ],
    sentReports: [{ spotId: 'expo', observedAt: 1815214100000 }],
  },
  'enxuto.settings': { language: 'pt', unitSystem: 'imperial' },
  'enxuto.widgets': { pinnedSpotId: 'expo', spotIdsByWidgetId: { 7: 'monsanto', 8: null } },
};

function listAllStores() {
  const directory = path.resolve('src/core/storage/stores');
  return readdirSync(directory)
    .flatMap((fileName) => Object.values(jest.requireActual(path.join(directory, fileName))))
    .filter((exportedValue) => exportedValue.persist);
}

test('every store opens its data of format version 1 whole', async () => {
  await AsyncStorage.multiSet(
    Object.entries(FORMAT_VERSION_1).map(([key, state]) => [
      key,
      JSON.stringify({ state, version: 1 }),
    ]),
  );

  await hydratePersistedStores();

  const statesByKey = listAllStores().map((store) => [
    store.persist.getOptions().name,
    store.getState(),
  ]);
  expect(Object.fromEntries(statesByKey)).toEqual(FORMAT_VERSION_1);
});
