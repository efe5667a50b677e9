import { withAsciiDigits } from '../report/typedNumbers';

// libphonenumber does not find 112 or 1033, and reads "1800 425 1111 24x7" as one number. India's plan is small.
const TOLL_FREE = /^(1800(\d{4}|\d{6,9})|1860\d{7})$/;
/** A mobile, or a landline with its area code, after any way of writing India's own prefix. */
const NATIONAL = /^(?:(\+91|0091|91)0?|(0))?((?!10)[1-9]\d{9})$/;
const EMERGENCY = /^(10\d\d?|112)$/;
const SHORT_CODE = /^(1\d{2,4}|155\d{3})$/;
const LONGEST_GROUPING = 7;

/** Figures that are no part of a number: opening hours, a highway, a km, or the "2)" of a list. */
const REMARK = /\b24 ?([x×*/] ?7|h(ou)?rs?)|\b([ns]h|km)[ .-]*\d+|\b[1-9][.)]/gi;
/** Several mobiles whose separators a spreadsheet has dropped. */
const RUN_TOGETHER = /\b([6-9]\d{9})([6-9]\d{9})+\b/g;
const RUN_OF_DIGITS = /\+?\d[\d \u00a0().\u2010-\u2015-]*/g;

function wholeNumber(digits: string): string | undefined {
  if (TOLL_FREE.test(digits)) return digits;
  const [, country, trunk, national] = NATIONAL.exec(digits) ?? [];
  if (!national) return undefined;
  if (country) return `+91${national}`;
  // A landline cannot be reached from a mobile without its 0.
  return trunk || national[0]! < '6' ? `0${national}` : national;
}

function firstInRun(groups: string[]): string | undefined {
  if (/^\+(?!91)/.test(groups[0]!)) return undefined;
  if (EMERGENCY.test(groups[0]!)) return groups[0];
  const starts = groups.slice(0, LONGEST_GROUPING).map((_, last) => groups.slice(0, last + 1).join(''));
  // Toll-free numbers come in several lengths, so a short one may be the start of a longer.
  if (starts.some((digits) => TOLL_FREE.test(digits))) starts.reverse();
  // After a broken number there is no telling which groups belong together, so each has to be whole by itself.
  return (
    [...starts, ...groups].map(wholeNumber).find(Boolean) ?? groups.find((group) => EMERGENCY.test(group))
  );
}

/** The first whole Indian phone number in a listing, ready for the dialer. Undefined when it holds none. */
export function numberToDial(listing: string): string | undefined {
  const text = withAsciiDigits(listing).replace(REMARK, ',').replace(RUN_TOGETHER, '$1');
  const runs = (text.match(RUN_OF_DIGITS) ?? []).map((run) => run.match(/\+?\d+/g)!);
  const first = runs.map(firstInRun).find(Boolean);
  return first ?? runs.map((groups) => groups.join('')).find((digits) => SHORT_CODE.test(digits));
}
