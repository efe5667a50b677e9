// The road's store and refresh, over a disk and a backend that live in memory.
import { chooseRoute } from '@/domain/road/journey';
import { quoteToll } from '@/domain/tolls/quote';

const ANDROID_VALUE_BYTES = 2_000_000;

export const mockPhone = {
  disk: new Map(),
  /** In characters, as a browser counts it. */
  room: Infinity,
  /** The app is killed when this reaches 0, before the write or removal of one key. */
  changesToKill: Infinity,
  onKill: () => undefined,
  reads: [],
};

export const diskLength = () => [...mockPhone.disk].flat().join('').length;

function mockStorage() {
  let isAlive = true;
  const { disk } = mockPhone;
  const never = new Promise(() => undefined);
  function survives() {
    if (isAlive && --mockPhone.changesToKill === 0) {
      isAlive = false;
      mockPhone.onKill();
    }
    return isAlive;
  }
  return {
    getAllKeys: async () => [...disk.keys()],
    async getItem(key) {
      mockPhone.reads.push(key);
      if (new Blob([disk.get(key)]).size > ANDROID_VALUE_BYTES) throw new Error('Row too big');
      return disk.get(key) ?? null;
    },
    async setItem(key, text) {
      if (!survives()) return never;
      if (diskLength() - (disk.get(key)?.length ?? 0) + text.length > mockPhone.room) throw new Error('Full');
      disk.set(key, text);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        if (!survives()) return never;
        disk.delete(key);
      }
    },
  };
}

jest.mock('@react-native-async-storage/async-storage', () => mockStorage());
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { road: require('../../testing/roads').shippedRoad() } },
}));
jest.mock('@/services/device/randomId', () => ({ randomId: require('node:crypto').randomUUID }));
jest.mock('@/services/device/foreground', () => ({ onFrontChange: () => () => undefined }));
jest.mock('@/services/device/connection', () => ({}));
jest.mock('@/lib/logger', () => ({ logError: () => undefined }));

export const newPhone = (stored = []) =>
  Object.assign(mockPhone, { disk: new Map(stored), room: Infinity, changesToKill: Infinity, reads: [] });

export function serve(body, init) {
  globalThis.fetch = async () => new Response(JSON.stringify(body), init);
}

export async function until(isDone) {
  do await new Promise((resolve) => setTimeout(resolve));
  while (!isDone());
}

/** A new process, with what its first screen needs loaded. */
export async function launch() {
  jest.resetModules();
  const app = {
    ...require('@/stores/reference'),
    ...require('@/core/road/referenceRefresh'),
    ...require('@/services/clock'),
    ...require('@/services/device/storage'),
    /** Waits for the writes that are under way, as a sweep takes its turn after them. */
    whenStored: require('@/stores/road/storedRoad').sweepStoredRoad,
    state: () => app.useReference.getState(),
    /** By default from the first interchange to the last. */
    quote({ tripType = 'single', ...trip } = {}) {
      const { reference } = app.state();
      const ends = {
        entryId: reference.interchanges[0].id,
        exitId: reference.interchanges.at(-1).id,
        ...trip,
      };
      const question = {
        ...chooseRoute(reference.interchanges, ends),
        vehicleClass: 'CAR',
        date: '2026-06-01',
        ...trip,
      };
      return quoteToll(reference, question, tripType);
    },
  };
  await app.loadReference();
  return app;
}

/** A phone that has downloaded this road. */
export async function withRoad(road) {
  const app = await launch();
  serve(road);
  await app.refreshReference();
  return app;
}
