import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { createLenientArraySchema, createPersistedStore } from './createPersistedStore';

const schema = v.object({
  count: v.fallback(v.number(), 0),
  ids: createLenientArraySchema(v.string()),
});

async function readStore(storedText, migrations = []) {
  await AsyncStorage.setItem('enxuto.example', storedText);
  const store = createPersistedStore({ name: 'example', schema, migrations });
  await store.persist.rehydrate();
  return store.getState();
}

test('writes the state with its format version', async () => {
  await createPersistedStore({ name: 'example', schema }).setState({ count: 3 });

  expect(await AsyncStorage.getItem('enxuto.example')).toBe(
    '{"state":{"count":3,"ids":[]},"version":1}',
  );
});

test.each(['{"state":{"cou', 'null', '{"state":7,"version":1}'])(
  'falls back to the defaults for the stored text %s',
  async (storedText) => {
    expect(await readStore(storedText)).toEqual({ count: 0, ids: [] });
  },
);

test('a corrupt field leaves the other fields intact', async () => {
  expect(await readStore('{"state":{"count":"x","ids":["a"]},"version":1}')).toEqual({
    count: 0,
    ids: ['a'],
  });
});

test('a corrupt array item leaves the other items intact', async () => {
  const state = await readStore('{"state":{"ids":["a",5,"b"]},"version":1}');

  expect(state.ids).toEqual(['a', 'b']);
});

test.each([
  [1, 40],
  [2, 30],
  [3, 3],
])('format version %i runs only the migrations after it', async (version, expectedCount) => {
  const migrations = [
    ({ count }) => ({ count: count + 1 }),
    ({ count }) => ({ count: count * 10 }),
  ];

  const state = await readStore(JSON.stringify({ state: { count: 3 }, version }), migrations);

  expect(state.count).toBe(expectedCount);
});
