import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { dateInIndia } from '../../../src/domain/time';
import { CellError, plainFigures, quoted } from './cell';

dayjs.extend(customParseFormat);

/** Day.js is slow at trying formats in turn, so the text's shape picks the one to try. */
const FORMAT_BY_SHAPE: [RegExp, string][] = [
  [/^\d{4} /, 'YYYY M D'],
  [/^\d{8}$/, 'YYYYMMDD'],
  [/^\d+ \d+ \d{4}$/, 'D M YYYY'],
  [/^\d+ \d+ \d\d$/, 'D M YY'],
  [/^\d+ \D+ \d{4}$/, 'D MMM YYYY'],
  [/^\d+ \D+ \d\d$/, 'D MMM YY'],
  [/^\D+ \d+ \d{4}$/, 'MMM D YYYY'],
];
const INSTANT = /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(z|utc|[+-]\d\d:?\d\d)$/;
const LEAD_IN = /^(w\.?e\.?f\.? ?)?((mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?/;
const TIME_OF_DAY = /(t|,? )\d\d?:\d\d(:\d\d(\.\d+)?)?( ?([ap]m|hrs))?( ist)?$/;
const MONTH =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(tember|t)?|oct(ober)?|(nov|dec)(ember)?/;

/** "01st-APRIL, 2026" as "1 Apr 2026", the one shape that strict parsing needs. */
const bareParts = (figures: string): string =>
  figures
    .replace(LEAD_IN, '')
    .replace(TIME_OF_DAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(MONTH, (month) => ` ${month[0]!.toUpperCase()}${month.slice(1, 3)} `)
    .replace(/[-/., ]+/g, ' ')
    .replace(/\b0(?=\d\b)/g, '')
    .trim();

function parseDay(figures: string): string | undefined {
  const parts = bareParts(figures);
  const [, format] = FORMAT_BY_SHAPE.find(([shape]) => shape.test(parts)) ?? [];
  if (!format) return undefined;
  const day = dayjs(parts, format, true);
  return day.isValid() && day.year() >= 2000 && day.year() < 2100 ? day.format('YYYY-MM-DD') : undefined;
}

function dayOfInstant([, day, time, zone]: RegExpExecArray): string | undefined {
  const instant = Date.parse(`${day}T${time}${/\d/.test(zone!) ? zone : 'Z'}`);
  return parseDay(day!) && !Number.isNaN(instant) ? dateInIndia(instant) : undefined;
}

const NUMERIC = /\b(\d\d?)([/-])(\d\d?)\2(\d{4}|\d\d)\b/;

/**
 * A US spreadsheet saves 1 April as 4/1/2026. A date may be one of those if it has just that shape, or if it would
 * then be the first of a month, when tariffs start. One that is the first of a month day first is taken so.
 */
function refuseIfAmerican(text: string, figures: string, day: string): void {
  const [found, first, separator, second, year] = NUMERIC.exec(figures) ?? [];
  const monthFirst = found && parseDay(`${second}/${first}/${year}`);
  if (!monthFirst || monthFirst === day || Number(first) === 1) return;
  const isUsShape = separator === '/' && year!.length === 4 && !/\b0/.test(found) && found.length < 10;
  if (!isUsShape && Number(second) !== 1) return;
  const [indian, american] = [day, monthFirst].map((each) => dayjs(each).format('DD-MMM-YYYY'));
  throw new CellError(
    `${quoted(text)} may have the month first, as in a US spreadsheet. Write ${american} or ${indian}, whichever you mean, in a cell formatted as text.`,
  );
}

/**
 * A workbook's date cell, which has no time zone and is given as UTC. A US spreadsheet stores a typed 01/04/2026 as
 * 4 January, so early January is written in the shape that `readDate` asks about.
 */
export function dateCellText(date: Date): string {
  const [day, month] = [date.getUTCDate(), date.getUTCMonth() + 1];
  if (month === 1 && day > 1 && day <= 12) return `${day}/1/${date.getUTCFullYear()}`;
  return date.toJSON()?.slice(0, 10) ?? '#VALUE!';
}

/** Day first. A time with a zone gives its date in India. */
export function readDate(text: string): string {
  const figures = plainFigures(text);
  const instant = INSTANT.exec(figures);
  const day = instant ? dayOfInstant(instant) : parseDay(figures);
  if (day) {
    refuseIfAmerican(text, figures, day);
    return day;
  }
  if (parseDay(figures.replace(/^(\d\d?)\D(\d\d?)\b/, '$2/$1'))) {
    throw new CellError(
      `${quoted(text)} has the month first. Write every date day first, or as 01-Apr-2026.`,
    );
  }
  if (/^\d{5}(\.\d+)?$/.test(figures)) {
    throw new CellError(
      `${quoted(text)} is a spreadsheet's day number. Format the column as dates and save again.`,
    );
  }
  throw new CellError(`${quoted(text)} is not a date. Write it day first, as 01/04/2026 or 01-Apr-2026.`);
}
