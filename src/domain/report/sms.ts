import type { NewIncident } from '../../../contract/incidents';
import { toMetres } from '../road/chainage';
import { numberToDial } from '../road/numberToDial';
import { INDIA_OFFSET_MS } from '../time';
import { shortCodeOf } from './shortCode';

/** One part, which gets through where several may not. */
export const MAX_SMS_LENGTH = 160;
const LONGEST_TOWN = 28;
const SHORT_CODE = /^5\d{4,7}$/;

/** The operator's number or short code, ready for the composer. */
export function smsRecipient(listing = ''): string | undefined {
  const compact = listing.replace(/[ -]/g, '');
  return SHORT_CODE.test(compact) ? compact : numberToDial(listing);
}

/** Only what ASCII and the SMS alphabet share: one other character would cut a part to 70. */
function plain(name = ''): string {
  const text = name
    .normalize('NFD')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[^A-Za-z\d\s().,&/'-]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return /[A-Za-z]/.test(text) ? text : '';
}

/** A report in English, for a signal that carries no data. Only a name is ever shortened. */
export function smsOf(content: NewIncident, names: { road?: string; towards?: string }): string {
  const { type, chainageKm, direction, lat, lng, observedAt } = content;
  const town = plain(names.towards).slice(0, LONGEST_TOWN).trim();
  const side = town ? `towards ${town}` : `km numbers ${direction === 'UP' ? 'rising' : 'falling'}`;
  const km = chainageKm === undefined ? undefined : (Math.round(toMetres(chainageKm) / 100) / 10).toFixed(1);
  const place = km ? `, km ${km}, ${direction ? side : 'side not known'}` : '';
  const time = observedAt && new Date(Date.parse(observedAt) + INDIA_OFFSET_MS).toISOString().slice(11, 16);

  const start = `${type === 'OTHER' ? 'OTHER INCIDENT' : type} ${km ? 'on' : 'off'} `;
  const end = `${place}${time ? `, at ${time}` : ''}. GPS ${lat.toFixed(5)},${lng.toFixed(5)} Code ${shortCodeOf(content)}`;
  const road = plain(names.road) || 'the expressway';
  return start + road.slice(0, MAX_SMS_LENGTH - start.length - end.length).trim() + end;
}
