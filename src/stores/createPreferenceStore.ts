import type * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { succeeds } from '@/lib/async';
import { removeStored, storedFormat } from '@/services/device/storage';

export interface PreferenceStore<State> {
  use: UseBoundStore<StoreApi<State>>;
  load(): Promise<void>;
  /** Takes effect at once, and tells whether it also reached the disk. */
  change(change: Partial<State>): Promise<boolean>;
  erase(): Promise<void>;
}

/** A small store that is kept whole under one key. */
export function createPreferenceStore<State extends object>(
  key: string,
  version: number,
  schema: v.GenericSchema<unknown, State>,
  initial: State,
): PreferenceStore<State> {
  const format = storedFormat(version, schema);
  const store = create(() => initial);
  let loading: Promise<void> | undefined;

  return {
    use: store,
    load() {
      loading = format.read(key).then((stored) => {
        store.setState(stored.state === 'found' ? stored.value : initial, true);
        loading = undefined;
      });
      return loading;
    },
    async change(change) {
      // The app opens without waiting for slow storage, and a write must not replace what is still being read.
      if (loading) await loading;
      store.setState(change);
      return succeeds(format.write(key, store.getState()));
    },
    async erase() {
      store.setState(initial, true);
      await removeStored([key]);
    },
  };
}
