import type { DehydratedState } from '@tanstack/query-core';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
  type PersistedClient,
  type Persister,
} from '@tanstack/query-persist-client-core';
import * as v from 'valibot';
import { NoticeSchema } from '@contract/notices';
import { MINUTE_MS } from '@/domain/time';
import { IncidentDetailSchema } from '@/domain/timeline/detail';
import { FeedRowSchema, type Feed, type FeedRow } from '@/domain/timeline/feed';
import { orElse, succeeds, type Stop } from '@/lib/async';
import { mapInSlices } from '@/lib/inSlices';
import { forgetIncidentReadings } from '@/services/api/incidents';
import { cacheStorage, dropCache } from '@/services/device/storage';
import { callOffQueries, KEPT_FOR_MS, queryClient } from './queryClient';

// The format's version is part of its key, so that no release reads or replaces another's.
const KEY = 'queries:2';
const FORMER_KEY = 'queries:1';
const RECENT_DETAILS = 20;
// Android cannot read back a value of about 2 MB.
const MAX_BYTES = 950_000;
/** A list that has not changed is written again only this often, for the sake of its "Last checked". */
const REWRITE_EVERY_MS = 5 * MINUTE_MS;

type Stored = DehydratedState['queries'][number];

const Check = v.object({ checkedAt: v.number(), unreadable: v.number() });
const DATA_SCHEMAS: Record<string, v.GenericSchema> = {
  week: Check,
  incident: IncidentDetailSchema,
  ownReports: v.object({ checkedAt: v.optional(v.number()) }),
  notices: v.object({ ...Check.entries, rows: v.array(NoticeSchema), isOffered: v.boolean() }),
};

const kindOf = ({ queryKey }: Pick<Stored, 'queryKey'>): string => String(queryKey[0]);

async function parseData(kind: string, data: unknown): Promise<unknown> {
  if (kind !== 'feed') return v.parse(DATA_SCHEMAS[kind]!, data);
  const rows = await mapInSlices((data as Feed).rows, (row) => v.parse(FeedRowSchema, row));
  return { ...v.parse(Check, data), rows };
}

async function deserialize(text: string): Promise<PersistedClient> {
  const client = JSON.parse(text) as PersistedClient;
  for (const query of client.clientState.queries)
    query.state.data = await parseData(kindOf(query), query.state.data);
  return client;
}

const withoutNotes = ({ note: _note, noteHi: _noteHi, ...row }: FeedRow): FeedRow => row;

function withShortRows(query: Stored): Stored {
  if (kindOf(query) !== 'feed') return query;
  const feed = query.state.data as Feed;
  return { ...query, state: { ...query.state, data: { ...feed, rows: feed.rows.map(withoutNotes) } } };
}

/** The queries in ever smaller forms: whole, without details and row notes, then without the list. */
function* shrinking(queries: Stored[]): Generator<Stored[]> {
  const lists = queries.filter((query) => kindOf(query) !== 'incident');
  const details = queries.filter((query) => kindOf(query) === 'incident');
  yield [
    ...lists,
    ...details.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt).slice(0, RECENT_DETAILS),
  ];
  yield lists.map(withShortRows);
  yield lists.filter((query) => !['feed', 'week'].includes(kindOf(query)));
}

function encode(client: PersistedClient): string {
  for (const queries of shrinking(client.clientState.queries)) {
    const text = JSON.stringify({ ...client, clientState: { mutations: [], queries } });
    if (new TextEncoder().encode(text).length <= MAX_BYTES) return text;
  }
  return '';
}

/** What has to change for a write to be worth making. */
function gistOf(query: Stored): unknown[] {
  const { checkedAt = 0, ...rest } = query.state.data as Partial<Feed>;
  return [
    kindOf(query) === 'feed' ? rest.rows : JSON.stringify(rest),
    Math.floor(checkedAt / REWRITE_EVERY_MS),
  ];
}

/** Version 1 held a list of `{key, at, data}`, and always asked for the whole week. Tells whether there was one. */
async function upgrade(): Promise<boolean> {
  const text = await cacheStorage.getItem(FORMER_KEY);
  if (text === null) return false;
  for (const { key, at, data } of JSON.parse(text) as { key: string[]; at: number; data: object | null }[]) {
    const check = { checkedAt: at, unreadable: 0 };
    const upgraded =
      key[0] === 'incident'
        ? { ...check, ...data }
        : { ...check, rows: data ?? [], isOffered: data !== null };
    queryClient.setQueryData(key, await parseData(key[0]!, upgraded), { updatedAt: at });
    if (key[0] === 'feed') queryClient.setQueryData(['week'], check, { updatedAt: at });
  }
  await cacheStorage.removeItem(FORMER_KEY);
  return true;
}

/** Restores the cached list, details and notices, and keeps them on disk from then on. */
export async function startQueryPersistence(): Promise<Stop> {
  let written: unknown[] = [];
  // The library's own AsyncStorage persister throttles by the wall clock, and stalls if that is set back.
  const persister: Persister = {
    async restoreClient() {
      const text = await orElse(cacheStorage.getItem(KEY), null);
      return text ? orElse(deserialize(text), undefined) : undefined;
    },
    // Every start and end of a fetch asks for a write.
    async persistClient(client) {
      const gist = client.clientState.queries.flatMap(gistOf);
      if (gist.length === written.length && gist.every((part, index) => part === written[index])) return;
      written = gist;
      await succeeds(cacheStorage.setItem(KEY, encode(client)));
    },
    removeClient: () => cacheStorage.removeItem(KEY),
  };
  const options: PersistQueryClientOptions = {
    queryClient,
    persister,
    maxAge: KEPT_FOR_MS,
    // The default keeps only successes, and would drop the list after one failed refresh.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
  await succeeds(persistQueryClientRestore(options));
  if (await orElse(upgrade(), false)) await persistQueryClientSave(options);
  return persistQueryClientSubscribe(options);
}

export async function eraseQueries(): Promise<void> {
  await callOffQueries();
  forgetIncidentReadings();
  for (const query of queryClient.getQueryCache().getAll()) query.reset();
  await dropCache();
}
