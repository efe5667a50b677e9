import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { succeeds } from '@/lib/async';
import { logError } from '@/lib/logger';

/** `newer` was written by a later release; `unreadable` means that the read itself failed. */
export type StoredRead<T> =
  { state: 'found'; value: T } | { state: 'missing' | 'corrupt' | 'newer' | 'unreadable' };

export interface StoredFormat<T> {
  read(key: string): Promise<StoredRead<T>>;
  /** Rejects when storage is full, and for a key that must not be overwritten. */
  write(key: string, value: T): Promise<void>;
}

const EnvelopeSchema = v.object({ version: v.number(), data: v.unknown() });

// A failed read is not "empty", and a later release's data is not ours to replace.
const keysToLeaveAlone = new Set<string>();

let isOurs = true;

/** Another copy of the app has taken over, and nothing that is still under way here may write. */
export const giveUpStorage = (): void => void (isOurs = false);

function writable(): typeof AsyncStorage {
  if (!isOurs) throw new Error('Another copy of the app has the storage');
  return AsyncStorage;
}

/**
 * A versioned format, stored as `{version, data}` and parsed before it is trusted. `upgrade` turns an
 * earlier version's data into this one's, which is then parsed like any other.
 */
export function storedFormat<S extends v.GenericSchema>(
  version: number,
  schema: S,
  upgrade: (data: unknown, fromVersion: number) => unknown = (data) => data,
): StoredFormat<v.InferOutput<S>> {
  function decode(text: string | null): StoredRead<v.InferOutput<S>> {
    if (text === null) return { state: 'missing' };
    try {
      const envelope = v.parse(EnvelopeSchema, JSON.parse(text));
      if (envelope.version > version) return { state: 'newer' };
      const data = envelope.version < version ? upgrade(envelope.data, envelope.version) : envelope.data;
      return { state: 'found', value: v.parse(schema, data) };
    } catch (error) {
      logError(error);
      return { state: 'corrupt' };
    }
  }

  return {
    async read(key) {
      const read = await AsyncStorage.getItem(key).then(decode, () => ({ state: 'unreadable' }) as const);
      if (read.state === 'newer' || read.state === 'unreadable') keysToLeaveAlone.add(key);
      else keysToLeaveAlone.delete(key);
      return read;
    },
    async write(key, data) {
      if (keysToLeaveAlone.has(key)) throw new Error(`${key} holds data that this release could not read`);
      await writable().setItem(key, JSON.stringify({ version, data }));
    },
  };
}

export async function storedKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeStored(keys: readonly string[]): Promise<void> {
  // iOS and Android both reject an empty list.
  if (keys.length > 0) await writable().multiRemove(keys);
  for (const key of keys) keysToLeaveAlone.delete(key);
}

const CACHE_PREFIX = 'cache:';

/** Text that can be downloaded again, and so gives way when a report needs the room. */
export const cacheStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(CACHE_PREFIX + key),
  setItem: async (key: string, text: string): Promise<void> => writable().setItem(CACHE_PREFIX + key, text),
  removeItem: async (key: string): Promise<void> => writable().removeItem(CACHE_PREFIX + key),
};

export async function dropCache(): Promise<void> {
  await removeStored(await storedKeys(CACHE_PREFIX));
}

/** The pages of the stored road. They can be downloaded again too, and are the last thing to give way. */
export const ROAD_PREFIX = 'road:';

/**
 * Tells whether it was written. If storage is full the cache goes, and then the road, and after each whatever
 * the value has become is tried again.
 */
export async function writeBeforeCache<T>(
  format: StoredFormat<T>,
  key: string,
  latest: () => T | undefined,
): Promise<boolean> {
  const attempt = async (): Promise<boolean> => {
    const value = latest();
    return value !== undefined && succeeds(format.write(key, value));
  };
  if ((await attempt()) || ((await succeeds(dropCache())) && (await attempt()))) return true;
  const needsRoom = latest() !== undefined && !keysToLeaveAlone.has(key);
  return needsRoom && (await succeeds(storedKeys(ROAD_PREFIX).then(removeStored))) && attempt();
}
