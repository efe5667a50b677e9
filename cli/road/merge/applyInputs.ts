import type { LatLng } from '../../../contract/fields';
import type { Reference } from '../../../contract/reference';
import type { Inputs } from '../files/readInputs';
import type { ImportLog } from '../importLog';
import { kindCalled, SHEET_KINDS, type SheetName } from '../sheets/kinds';
import type { SheetRow } from '../sheets/readRow';
import { addPairRates } from './addPairRates';
import { addRates } from './addRates';
import { completePlaces, type PlaceList, type PlaceRows } from './completePlaces';
import { dropFaresOfRemoved } from './dropFares';
import { withIds, withOrder } from './fillGaps';
import { buildLine, replaceLine } from './replaceLine';
import { replaceList } from './replaceList';
import { updateDetails } from './updateDetails';

const sheetsOf = ({ sheets }: Inputs, name: SheetName): Inputs['sheets'] =>
  sheets.filter(({ kind }) => kind.name === name);

/** Several sheets of one kind count as one long sheet. */
const rowsOf = (inputs: Inputs, name: SheetName): SheetRow[] =>
  sheetsOf(inputs, name).flatMap(({ rows }) => rows);

/** Fares name places, so a fault that hides a place would be blamed on each of its fares too. */
function areAllKnown(inputs: Inputs, list: PlaceList): boolean {
  const rows = rowsOf(inputs, list);
  return rows.length > 0 ? rows.every(({ values }) => values.name !== undefined) : !inputs.hasUnreadSheet;
}

function placeRows(road: Reference, inputs: Inputs, line: LatLng[] | undefined, log: ImportLog): PlaceRows {
  const identified = (list: PlaceList): SheetRow[] => withIds(rowsOf(inputs, list), road[list]);
  const rows = {
    interchanges: identified('interchanges'),
    plazas: identified('plazas'),
    amenities: identified('amenities'),
  };
  // A cell or a line that could not be read would be blamed again, as a gap that cannot be filled.
  const whole = log.errors.length > 0 ? rows : completePlaces(rows, road, line, log);
  return { ...whole, interchanges: withOrder(whole.interchanges) };
}

function applySheets(
  road: Reference,
  name: SheetName,
  inputs: Inputs,
  places: PlaceRows,
  log: ImportLog,
): Reference {
  const [first] = sheetsOf(inputs, name);
  if (!first) return road;
  const kind = kindCalled(name);
  const rows = rowsOf(inputs, name);
  if (name === 'road') return updateDetails(road, kind, rows, log);
  if (rows.length === 0) {
    // More likely the wrong file than a wish to empty the list.
    const message = `The sheet has a header but no ${kind.noun}.`;
    if (road[name]?.length && !first.hasLeftOut) log.errors.push({ source: first.source, message });
    return road;
  }
  if (name === 'rates') return areAllKnown(inputs, 'plazas') ? addRates(road, rows, log) : road;
  if (name === 'pairRates') return areAllKnown(inputs, 'interchanges') ? addPairRates(road, rows, log) : road;
  if (name === 'segments' || name === 'contacts') return replaceList(road, kind, rows, log);
  const after = replaceList(road, kind, places[name], log);
  if (name === 'amenities' || !areAllKnown(inputs, name)) return after;
  return dropFaresOfRemoved(name, { before: road, after }, { source: first.source, rows }, log);
}

/** The road with everything laid over it. If the log holds errors afterwards, the result is partial and useless. */
export function applyInputs(stored: Reference, inputs: Inputs, log: ImportLog): Reference {
  const line = inputs.line && buildLine(stored, inputs.line, log);
  const places = placeRows(stored, inputs, line?.points ?? stored.line, log);
  const road = SHEET_KINDS.reduce((soFar, { name }) => applySheets(soFar, name, inputs, places, log), stored);
  return line && log.errors.length === 0 ? replaceLine(road, line, log) : road;
}
