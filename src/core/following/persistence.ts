import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey } from '@tanstack/query-core';
import { persistQueryClient, type PersistedClient } from '@tanstack/query-persist-client-core';
import * as v from 'valibot';
import { NoticeSchema } from '@contract/notices';
import { IncidentDetailSchema } from '@/domain/timeline/detail';
import { FeedRowSchema, type FeedRow } from '@/domain/timeline/feed';
import { succeeds, type Stop } from '@/lib/async';
import { cacheStorage, dropCache } from '@/services/device/storage';
import { KEPT_FOR_MS, queryClient } from './queries';

// The format's version is part of its key, so that no release reads or replaces another's.
const KEY = 'queries:1';
const RECENT_DETAILS = 20;
// Android cannot read back a value of about 2 MB.
const MAX_BYTES = 950_000;

const entry = <Key extends v.GenericSchema, Data extends v.GenericSchema>(key: Key, data: Data) =>
  v.object({ key, at: v.number(), data });

const EntriesSchema = v.array(
  v.union([
    entry(v.tuple([v.literal('feed')]), v.array(FeedRowSchema)),
    entry(v.tuple([v.literal('incident'), v.string()]), IncidentDetailSchema),
    entry(v.tuple([v.literal('ownReports')]), v.null()),
    entry(v.tuple([v.literal('notices')]), v.nullable(v.array(NoticeSchema))),
  ]),
);

interface Entry {
  key: readonly unknown[];
  at: number;
  data: unknown;
}

const isDetail = ({ key }: Entry): boolean => key[0] === 'incident';
const withoutNotes = ({ note: _note, noteHi: _noteHi, ...row }: FeedRow): FeedRow => row;

/** The entries in ever smaller forms: whole, without details and row notes, then without the list. */
function* shrinking(entries: Entry[]): Generator<Entry[]> {
  const lists = entries.filter((each) => !isDetail(each));
  const details = entries.filter(isDetail).sort((a, b) => b.at - a.at);
  yield [...lists, ...details.slice(0, RECENT_DETAILS)];
  yield lists.map((each) =>
    each.key[0] === 'feed' ? { ...each, data: (each.data as FeedRow[]).map(withoutNotes) } : each,
  );
  yield lists.filter((each) => each.key[0] !== 'feed');
}

function encode(entries: Entry[]): string {
  for (const candidate of shrinking(entries)) {
    const text = JSON.stringify(candidate);
    if (new TextEncoder().encode(text).length <= MAX_BYTES) return text;
  }
  return '[]';
}

function deserialize(text: string): PersistedClient {
  const entries = v.parse(EntriesSchema, JSON.parse(text));
  const queries = entries.map(({ key, at, data }) => ({
    queryKey: key,
    queryHash: hashKey(key),
    dehydratedAt: at,
    state: { ...EMPTY_STATE, data, dataUpdatedAt: at },
  }));
  return {
    buster: '',
    timestamp: Math.max(0, ...entries.map(({ at }) => at)),
    clientState: { mutations: [], queries },
  };
}

const EMPTY_STATE = {
  dataUpdateCount: 1,
  error: null,
  errorUpdateCount: 0,
  errorUpdatedAt: 0,
  fetchFailureCount: 0,
  fetchFailureReason: null,
  fetchMeta: null,
  isInvalidated: false,
  status: 'success',
  fetchStatus: 'idle',
} as const;

/** Restores the cached feed, details and notices, and keeps them on disk from then on. */
export async function startQueryPersistence(): Promise<Stop> {
  let written: Entry[] = [];
  const persister = createAsyncStoragePersister({
    key: KEY,
    // Its throttle goes by the wall clock, and would stall for a day if that were set back a day.
    throttleTime: 0,
    deserialize,
    // Every start and end of a fetch asks for a write, so an empty text stands for "nothing new".
    serialize({ clientState }) {
      const entries = clientState.queries.map(({ queryKey: key, state }) => ({
        key,
        at: state.dataUpdatedAt,
        data: state.data,
      }));
      const isSame = (each: Entry, index: number): boolean =>
        each.data === written[index]?.data && each.at === written[index]?.at;
      if (entries.length === written.length && entries.every(isSame)) return '';
      written = entries;
      return encode(entries);
    },
    storage: { ...cacheStorage, setItem: (key, text) => text && cacheStorage.setItem(key, text) },
  });
  const [stop, restoring] = persistQueryClient({
    queryClient,
    persister,
    maxAge: KEPT_FOR_MS,
    // The default keeps only successes, and would drop the list after one failed refresh.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });
  await succeeds(restoring);
  return stop;
}

export async function eraseQueries(): Promise<void> {
  await queryClient.cancelQueries();
  for (const query of queryClient.getQueryCache().getAll()) query.reset();
  await dropCache();
}
