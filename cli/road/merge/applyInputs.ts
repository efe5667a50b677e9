import type { Reference } from '../../../contract/reference';
import type { ImportLog } from '../importLog';
import type { Inputs } from '../readInputs';
import { SHEET_KINDS } from '../sheets/kinds';
import type { Sheet } from '../sheets/readSheet';
import { counted } from '../words';
import { addRates } from './addRates';
import { replaceList } from './replaceList';
import { updateDetails } from './updateDetails';

function dropRatesOfRemovedPlazas(
  before: Reference,
  after: Reference,
  file: string,
  log: ImportLog,
): Reference {
  const kept = new Set(after.plazas.map(({ id }) => id));
  const removed = before.plazas.filter(({ id }) => !kept.has(id));
  const removedIds = new Set(removed.map(({ id }) => id));
  const rates = after.rates.filter(({ plazaId }) => !removedIds.has(plazaId));
  if (rates.length < after.rates.length) {
    const lost = counted(after.rates.length - rates.length, 'rate');
    const message = `The sheet leaves out ${removed.map(({ name }) => name).join(', ')}, which removes ${lost} too.`;
    log.warnings.push({ source: { file }, message });
  }
  return { ...after, rates };
}

/** Several sheets of one kind count as one long sheet. */
function applySheets(road: Reference, [first, ...others]: Sheet[], log: ImportLog): Reference {
  if (!first) return road;
  const { kind, file } = first;
  const rows = [first, ...others].flatMap((sheet) => sheet.rows);
  if (kind.name === 'road') return updateDetails(road, kind, rows, log);
  if (rows.length === 0) {
    // More likely the wrong file than a wish to empty the list.
    if (road[kind.name].length > 0)
      log.errors.push({ source: { file }, message: `The sheet has a header but no ${kind.name}.` });
    return road;
  }
  if (kind.name === 'rates') return addRates(road, rows, log);
  const replaced = replaceList(road, kind, rows, log);
  return kind.name === 'plazas' ? dropRatesOfRemovedPlazas(road, replaced, file, log) : replaced;
}

function replaceLine(
  road: Reference,
  { file, points }: NonNullable<Inputs['line']>,
  log: ImportLog,
): Reference {
  const stored = road.line ?? [];
  const isSame =
    stored.length === points.length &&
    stored.every(({ lat, lng }, index) => lat === points[index]!.lat && lng === points[index]!.lng);
  const line = isSame ? stored : points;
  if (!isSame)
    log.changes.push(
      `${stored.length > 0 ? 'Replaced' : 'Added'} the line: ${counted(line.length, 'point')}`,
    );
  log.origins.set(line, () => ({ file }));
  return { ...road, line };
}

function arePlazasKnown({ sheets, hasUnreadSheet }: Inputs): boolean {
  const rows = sheets.filter(({ kind }) => kind.name === 'plazas').flatMap((sheet) => sheet.rows);
  return rows.length > 0 ? rows.every(({ values }) => values.name !== undefined) : !hasUnreadSheet;
}

/** The road with everything laid over it. If the log holds errors afterwards, the result is partial and useless. */
export function applyInputs(stored: Reference, inputs: Inputs, log: ImportLog): Reference {
  const { sheets, line } = inputs;
  // Rates name plazas, so a fault that hides a plaza would be blamed on each of its rates too.
  const kinds = SHEET_KINDS.filter(({ name }) => name !== 'rates' || arePlazasKnown(inputs));
  const road = kinds.reduce(
    (soFar, kind) =>
      applySheets(
        soFar,
        sheets.filter((sheet) => sheet.kind === kind),
        log,
      ),
    stored,
  );
  return line ? replaceLine(road, line, log) : road;
}
