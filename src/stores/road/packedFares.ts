// Two years of fares for 60 interchanges are 21,240 rows. Packed, they take a sixth of the room, and a trip opens
// only the rows of its two ends.
import * as v from 'valibot';
import { CalendarDate, Id } from '@contract/fields';
import { Rupees, VEHICLE_CLASSES, type PairRate } from '@contract/reference';
import { mapStepwise, type Steps } from '@contract/replies/stepwise';
import type { PairRatesByEntry } from '@/domain/tolls/tariff';
import { unpack } from './unpack';

/** An entry's id, and the JSON of its tariffs. */
export const PackedFaresSchema = v.tuple([Id, v.string()]);
export type PackedFares = v.InferOutput<typeof PackedFaresSchema>;

/** Single, return and monthly. */
const Fares = v.tuple([Rupees, v.nullish(Rupees), v.nullish(Rupees)]);
/** An exit, a date, and the fares of each class in the order of VEHICLE_CLASSES. */
const Tariffs = v.array(
  v.tuple([Id, CalendarDate, v.pipe(v.array(v.nullish(Fares)), v.maxLength(VEHICLE_CLASSES.length))]),
);
type Tariff = v.InferOutput<typeof Tariffs>[number];

export function* packFares(rows: readonly PairRate[]): Steps<PackedFares[]> {
  const byEntry = new Map<string, Map<string, Tariff>>();
  for (const { entryId, exitId, effectiveFrom, vehicleClass, single, returnTrip, monthly } of rows) {
    const tariffs = byEntry.get(entryId) ?? new Map<string, Tariff>();
    const tariff = tariffs.get(effectiveFrom + exitId) ?? [exitId, effectiveFrom, []];
    tariff[2][VEHICLE_CLASSES.indexOf(vehicleClass)] = [single, returnTrip, monthly];
    byEntry.set(entryId, tariffs.set(effectiveFrom + exitId, tariff));
    yield;
  }
  return yield* mapStepwise([...byEntry], ([entryId, tariffs]): PackedFares => [
    entryId,
    JSON.stringify([...tariffs.values()]),
  ]);
}

const rowsOf = (entryId: string, text: string): PairRate[] | undefined =>
  unpack(Tariffs, text)?.flatMap(([exitId, effectiveFrom, classes]) =>
    classes.flatMap((fares, index) =>
      fares
        ? {
            entryId,
            exitId,
            effectiveFrom,
            vehicleClass: VEHICLE_CLASSES[index]!,
            single: fares[0],
            returnTrip: fares[1] ?? undefined,
            monthly: fares[2] ?? undefined,
          }
        : [],
    ),
  );

/** Undefined for a road that has no pair fares. */
export function openFares(packed: readonly PackedFares[]): PairRatesByEntry | undefined {
  if (packed.length === 0) return undefined;
  const texts = new Map(packed);
  const opened = new Map<string, PairRate[] | undefined>();
  return (entryId) => {
    if (!opened.has(entryId)) opened.set(entryId, rowsOf(entryId, texts.get(entryId) ?? '[]'));
    return opened.get(entryId);
  };
}
