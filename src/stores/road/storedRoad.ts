// One small value names the edition in use and holds its sync time. It is written after that edition's pages, so
// a kill at any step leaves the old road whole or the new one.
import * as v from 'valibot';
import { Id } from '@contract/fields';
import {
  AmenitySchema,
  InterchangeSchema,
  PlazaSchema,
  RateSchema,
  SegmentSchema,
  type Amenity,
} from '@contract/reference';
import { readReference, ServedReferenceSchema, type ReferenceReply } from '@contract/replies/reference';
import { mapStepwise, type Steps } from '@contract/replies/stepwise';
import { inSlices, nextTask } from '@/lib/inSlices';
import { randomId } from '@/services/device/randomId';
import { removeStored, storedFormat } from '@/services/device/storage';
import { PackedFaresSchema } from './packedFares';
import { RoadFactsSchema, type PackedRoad } from './packedRoad';
import { keepOnly, readList, storedLength, writeList } from './pages';

const KEY = 'reference';
const FIRST_LISTS = ['interchanges', 'plazas', 'rates', 'segments', 'pairRates', 'line'] as const;
const LISTS = [...FIRST_LISTS, 'amenities'] as const;

const IndexSchema = v.object({
  syncedAt: v.number(),
  edition: Id,
  pages: v.object(v.entriesFromList(LISTS, v.pipe(v.number(), v.integer(), v.minValue(0)))),
  facts: RoadFactsSchema,
});
type Index = v.InferOutput<typeof IndexSchema>;

/** Version 1 held the whole reply in this one value. */
const WholeReplySchema = v.object({ syncedAt: v.number(), reference: ServedReferenceSchema });

const format = storedFormat(2, v.union([IndexSchema, WholeReplySchema]));

export type StoredRoad = { syncedAt: number } & (
  { packed: PackedRoad; readAmenities: () => Promise<Amenity[]> } | { unpacked: ReferenceReply }
);

const checked = <S extends v.GenericSchema>(schema: S, rows: unknown[] = []): Steps<v.InferOutput<S>[]> =>
  mapStepwise(rows, (row) => v.parse(schema, row));

function* checkLists(
  facts: Index['facts'],
  [interchanges, plazas, rates, segments, pairRates, line]: unknown[][],
): Steps<PackedRoad> {
  return {
    facts,
    interchanges: yield* checked(InterchangeSchema, interchanges),
    plazas: yield* checked(PlazaSchema, plazas),
    rates: yield* checked(RateSchema, rates),
    segments: yield* checked(SegmentSchema, segments),
    pairRates: yield* checked(PackedFaresSchema, pairRates),
    line: yield* checked(v.string(), line),
  };
}

/** Undefined if there is none. Throws if it is not whole. */
export async function readStoredRoad(): Promise<StoredRoad | undefined> {
  const stored = await format.read(KEY);
  if (stored.state !== 'found') return undefined;
  const { syncedAt } = stored.value;
  if ('reference' in stored.value) {
    return { syncedAt, unpacked: await inSlices(readReference(stored.value.reference)) };
  }

  const { edition, pages, facts } = stored.value;
  const rowsOf = (list: (typeof LISTS)[number]): Promise<unknown[]> => readList(edition, list, pages[list]);
  return {
    syncedAt,
    packed: await inSlices(checkLists(facts, await Promise.all(FIRST_LISTS.map(rowsOf)))),
    async readAmenities() {
      const rows = await rowsOf('amenities');
      await nextTask();
      return inSlices(checked(AmenitySchema, rows));
    },
  };
}

let lastChange: Promise<unknown> = Promise.resolve();

/** One at a time, or a sweep would take the pages of an edition that is still being written. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change, change);
  lastChange = done;
  return done;
}

/** Removes the pages that the index does not name. Gives how the index reads. */
async function sweep(): Promise<string> {
  const stored = await format.read(KEY);
  if (stored.state === 'newer' || stored.state === 'unreadable') return stored.state;
  await keepOnly(stored.state === 'found' && 'edition' in stored.value ? stored.value.edition : undefined);
  return stored.state;
}

/** Clears away what a kill left behind. */
export const sweepStoredRoad = (): Promise<void> => inTurn(async () => void (await sweep()));

/** Rejects if storage is full, and then leaves the stored road as it was. */
export const writeStoredRoad = (road: PackedRoad, amenities: Amenity[], syncedAt: number): Promise<void> =>
  inTurn(async () => {
    const state = await sweep();
    if (state === 'newer') return;
    // Version 1 could outgrow what Android reads, and would otherwise stand in the way for good.
    if (state === 'unreadable') await removeStored([KEY]);
    try {
      storedLength(road.facts);
      const edition = randomId();
      const pages = {} as Index['pages'];
      for (const list of LISTS) {
        pages[list] = await writeList(edition, list, list === 'amenities' ? amenities : road[list]);
      }
      await format.write(KEY, { syncedAt, edition, pages, facts: road.facts });
    } finally {
      await sweep();
    }
  });
