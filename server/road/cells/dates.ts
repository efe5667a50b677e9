import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { dateInIndia } from '../../../src/domain/time';
import { CellError, plainFigures, quoted } from './cell';

dayjs.extend(customParseFormat);

const FORMATS = ['YYYY M D', 'D M YYYY', 'D MMM YYYY', 'MMM D YYYY', 'D M YY', 'D MMM YY', 'YYYYMMDD'];
const INSTANT = /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(z|utc|[+-]\d\d:?\d\d)$/;
const LEAD_IN = /^(w\.?e\.?f\.? ?)?((mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?/;
const TIME_OF_DAY = /(t|,? )\d\d?:\d\d(:\d\d(\.\d+)?)?( ?([ap]m|hrs))?( ist)?$/;
const MONTH =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?/;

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

function parseDay(figures: string, formats: string[]): string | undefined {
  const day = dayjs(bareParts(figures), formats, true);
  return day.isValid() && day.year() >= 2000 && day.year() < 2100 ? day.format('YYYY-MM-DD') : undefined;
}

function dayOfInstant([, day, time, zone]: RegExpExecArray): string | undefined {
  const instant = Date.parse(`${day}T${time}${/\d/.test(zone!) ? zone : 'Z'}`);
  return parseDay(day!, FORMATS) && !Number.isNaN(instant) ? dateInIndia(instant) : undefined;
}

/** Day first. A time with a zone gives its date in India. */
export function readDate(text: string): string {
  const figures = plainFigures(text);
  const instant = INSTANT.exec(figures);
  const day = instant ? dayOfInstant(instant) : parseDay(figures, FORMATS);
  if (day) return day;
  if (parseDay(figures, ['M D YYYY', 'M D YY'])) {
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
