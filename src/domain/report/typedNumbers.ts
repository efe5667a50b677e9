import * as v from 'valibot';
import { MobileNumber } from '../../../contract/incidents';

const DEVANAGARI_ZERO = 0x966;

export const withAsciiDigits = (text: string): string =>
  text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));

/** Ten digits from a mobile number as people type or paste it, or undefined if it is not one. */
export function readMobileNumber(typed: string): string | undefined {
  // Contacts apps wrap a copied number in invisible direction marks.
  const compact = withAsciiDigits(typed).replace(/[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g, '');
  const digits = /^(?:\+91|0091|91)?0?(\d{10})$/.exec(compact)?.[1];
  return v.is(MobileNumber, digits) ? digits : undefined;
}

// Not part of a longer number or a decimal, and not a date or a coordinate that happens to have ten digits.
const MOBILE_IN_TEXT =
  /(^|[^\d.]|\D\.|^\.)((?:\(?(?:\+|00)?91\)?[ .-]{0,2})?(?:\(?0\)?[ -]?)?\(?[6-9](?!\d?\.|-\d\d?-)(?:[\s().\u2010-\u2015-]{0,3}\d){9})(?!\d)/;

/** A public text with the mobile numbers that were typed into it taken out. */
export function withoutMobileNumbers(typed: string): { text: string; numbers: string[] } {
  const found = MOBILE_IN_TEXT.exec(withAsciiDigits(typed));
  if (!found) return { text: typed.trim(), numbers: [] };
  const [whole, lead, number] = found as unknown as [string, string, string];
  const before = typed.slice(0, found.index + lead.length).replace(/[ :\u202a-\u202e]+$/, '');
  const after = typed.slice(found.index + whole.length).replace(/^[ \u202a-\u202e]+/, '');
  const { text, numbers } = withoutMobileNumbers(`${before}${/^[,.।]/.test(after) ? '' : ' '}${after}`);
  return { text, numbers: [number.replace(/\D/g, '').slice(-10), ...numbers] };
}

/** Metres from a km marker: "84.3", "84,3", "km 84", or "84+300" as on the stones. */
export function readKmMarker(typed: string): number | undefined {
  const compact = withAsciiDigits(typed).replace(/km\.?|किमी|\s/gi, '');
  const [, km, separator, rest = ''] = /^(\d{1,4})(?:([.,+])(\d{0,3}))?$/.exec(compact) ?? [];
  if (km === undefined) return undefined;
  return Number(km) * 1000 + Number(separator === '+' ? rest : rest.padEnd(3, '0'));
}
