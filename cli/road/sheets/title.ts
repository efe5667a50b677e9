import type { VehicleClass } from '../../../contract/reference';
import { CellError, plainFigures, quoted, spelling } from '../cells/cell';
import { classCalled } from '../cells/choices';
import { readDate } from '../cells/dates';
import { InputError } from '../importLog';
import { CLASS_NAMES, FARE_NAMES, FARES, type Fare } from '../words';

/** From `--class` and `--from`, for fares whose sheet does not say. */
export interface FareOptions {
  vehicleClass?: VehicleClass;
  effectiveFrom?: string;
}

/** The text above a table, the nearest first. A workbook's tab name comes last. */
export interface Title {
  lines: string[];
  /** The header's row, for messages. */
  row: number;
}

const LONGEST_TITLE = 500;
const LONGEST_CLASS_NAME = 10;
export const FARE_WORDS: Record<Fare, RegExp> = {
  single: /\b(single|one.?way)\b/i,
  returnTrip: /\b(return|round.?trip)\b/i,
  monthly: /\bmonthly\b/i,
};
/** Words that say nothing of which fare is meant. */
export const FILLER = /\b(journey|trip|pass|fares?|fees?|rates?|toll|tariff|amount)\b/gi;
/** Signs that a table holds something other than single fares. */
const NOT_SINGLE =
  /\b((two|2|both).?ways?|up (and|&) down|to (and|&) fro|24 ?h(ou)?rs?|pass|distances?(?!.based))\b/i;
/** As in "other than Car" and "more than 3 Axle". */
const NOT_THIS_CLASS = /^(than|except|excluding|above|over|non)$/i;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const DATE = new RegExp(
  String.raw`\b(\d{4}-\d\d-\d\d|\d\d?[-/.]\d\d?[-/.]|\d\d?(?:st|nd|rd|th)?[-/. ]*${MONTH}[-/., ]*|${MONTH} \d\d?,? )((?<=-\d\d-\d\d)|\d{4}|\d\d)\b`,
  'g',
);
const STARTS = /\b(w\.?e\.?f|effect(ive)?( date)?|from)[\s.:(-]*$/;

function classesIn(line: string): VehicleClass[] {
  const words = line.match(/[\p{L}\p{N}]+/gu) ?? [];
  const found: VehicleClass[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let length = LONGEST_CLASS_NAME; length > 0; length--) {
      const vehicleClass = classCalled(words.slice(start, start + length).join(' '));
      if (!vehicleClass) continue;
      if (!NOT_THIS_CLASS.test(words[start - 1] ?? '')) found.push(vehicleClass);
      start += length - 1;
      break;
    }
  }
  return found;
}

/** Nothing, or only a class and a kind of fare. */
function onlyNamesFares(text: string): boolean {
  const rest = FARES.reduce((left, fare) => left.replace(FARE_WORDS[fare], ''), text).replace(FILLER, '');
  return !spelling(rest) || !!classCalled(rest);
}

/** A date that follows other words may be that of a notification, a printout or an expiry. */
function datesIn(line: string): string[] {
  const text = plainFigures(line);
  const dates = [...text.matchAll(DATE)].map(({ 0: date, index }) => ({
    date,
    before: text.slice(0, index),
  }));
  const starts = dates.filter(({ before }) => STARTS.test(before));
  return (starts.length > 0 ? starts : dates.filter(({ before }) => onlyNamesFares(before))).map(({ date }) =>
    readDate(date),
  );
}

/** What the nearest line that says anything of the kind says. */
function said<Value>({ lines, row }: Title, find: (line: string) => Value[]): Value[] {
  try {
    for (const line of lines) {
      const found = [...new Set(find(line.slice(0, LONGEST_TITLE)))];
      if (found.length > 0) return found;
    }
    return [];
  } catch (error) {
    throw error instanceof CellError ? new InputError(`In the title, ${error.message}`, row) : error;
  }
}

function settle<Value>(
  found: Value[],
  given: Value | undefined,
  what: string,
  option: string,
  row: number,
): Value {
  const [only, other] = found;
  if (given && (!only || found.includes(given))) return given;
  if (given)
    throw new InputError(`The title gives another ${what} than ${option} does. Correct one of them.`, row);
  if (only && !other) return only;
  const fault = only ? `The title names more than one ${what}` : `Nothing gives the ${what} of these fares`;
  const example = quoted(`${CLASS_NAMES.CAR}, from 01-Apr-2026`);
  throw new InputError(`${fault}. Put a title such as ${example} above the header, or add ${option}.`, row);
}

export const classFor = (title: Title, { vehicleClass }: FareOptions): VehicleClass =>
  settle(said(title, classesIn), vehicleClass, 'vehicle class', '--class', title.row);

export const dateFor = (title: Title, { effectiveFrom }: FareOptions): string =>
  settle(said(title, datesIn), effectiveFrom, 'starting date', '--from', title.row);

/** Figures that nothing names otherwise are single fares. */
export function fareFor(title: Title): Fare {
  const [fare, other] = said(title, (line) => FARES.filter((each) => FARE_WORDS[each].test(line)));
  if (!fare) {
    const [doubt] = said(title, (line) => NOT_SINGLE.exec(line)?.slice(0, 1) ?? []);
    if (!doubt) return 'single';
    throw new InputError(
      `The title says ${quoted(doubt)}. If these are fares, add Single, Return or Monthly to it.`,
      title.row,
    );
  }
  if (!other) return fare;
  throw new InputError(
    `The title names both ${FARE_NAMES[fare]} and ${FARE_NAMES[other]} fares. Name only the one that the table holds.`,
    title.row,
  );
}
