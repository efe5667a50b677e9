import type { Reference } from '../../../contract/reference';
import type { ImportLog, Source } from '../importLog';
import type { SheetRow } from '../sheets/readRow';
import { counted, some } from '../words';

/**
 * Fares go with a place that a sheet leaves out. But if the sheet also brings a place with neither a stored name nor
 * an id, that may well be the same one renamed, and only the operator can say.
 */
export function dropFaresOfRemoved(
  list: 'plazas' | 'interchanges',
  { before, after }: { before: Reference; after: Reference },
  { source, rows }: { source: Source; rows: SheetRow[] },
  log: ImportLog,
): Reference {
  const kept = new Set(after[list].map(({ id }) => id));
  const priced = new Set(
    list === 'plazas'
      ? after.rates.map(({ plazaId }) => plazaId)
      : after.pairRates?.flatMap(({ entryId, exitId }) => [entryId, exitId]),
  );
  const removed = before[list].filter(({ id }) => !kept.has(id) && priced.has(id));
  if (removed.length === 0) return after;

  const gone = new Set(removed.map(({ id }) => id));
  const without =
    list === 'plazas'
      ? { ...after, rates: after.rates.filter(({ plazaId }) => !gone.has(plazaId)) }
      : {
          ...after,
          pairRates: after.pairRates!.filter(
            ({ entryId, exitId }) => !gone.has(entryId) && !gone.has(exitId),
          ),
        };
  const lost =
    list === 'plazas'
      ? counted(after.rates.length - without.rates.length, 'rate')
      : counted(after.pairRates!.length - without.pairRates!.length, 'pair fare');
  const names = some(removed.map(({ name }) => name));

  const known = new Set<unknown>([
    ...before[list].map(({ id }) => id),
    ...rows.map(({ values }) => values.id),
  ]);
  const strangers = after[list].filter(({ id }) => !known.has(id));
  if (strangers.length === 0) {
    log.warnings.push({ source, message: `The sheet leaves out ${names}, which removes ${lost} too.` });
    return without;
  }
  log.errors.push({
    source,
    message:
      `The sheet adds ${some(strangers.map(({ name }) => name))} and leaves out ${names}, which would remove ${lost}. ` +
      `To rename, add an Id column with the stored id (${some([...gone])}). If the place is new, give it a new id there.`,
  });
  return after;
}
