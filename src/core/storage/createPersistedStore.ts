import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Migration = (previousState: unknown) => unknown;

type Options<State> = {
  name: string;
  /** Every field needs a `fallback`, so that a corrupt field leaves the others intact. */
  schema: v.GenericSchema<unknown, State>;
  /** `migrations[0]` converts format version 1 to version 2, and so on. */
  migrations?: Migration[];
};

/**
 * Creates a store with its own AsyncStorage key and format version.
 * `setState` returns the promise of the write; await it where a failed write matters.
 */
export function createPersistedStore<State extends object>({
  name,
  schema,
  migrations = [],
}: Options<State>) {
  const defaultState = v.parse(schema, {});
  return create<State>()(
    persist(() => defaultState, {
      name: `enxuto.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      version: migrations.length + 1,
      migrate: (storedState, storedVersion) =>
        migrations.slice(storedVersion - 1).reduce((state, migrate) => migrate(state), storedState),
      merge: (storedState) => v.parse(v.fallback(schema, defaultState), storedState),
    }),
  );
}

/** An array schema that drops invalid items and keeps the valid ones. */
export function createLenientArraySchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.fallback(
    v.pipe(
      v.array(v.unknown()),
      v.filterItems((item) => v.is(itemSchema, item)),
      v.array(itemSchema),
    ),
    [],
  );
}
