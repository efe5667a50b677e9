import type { Notice } from '../../../contract/notices';
import { toMetres } from './chainage';
import { stretchBetween, type Stretch } from './segments';

export const noticesInForce = (notices: readonly Notice[], now: number): Notice[] =>
  notices.filter((notice) => Date.parse(notice.validUntil) > now);

/** Undefined for a notice of the whole road. One that gives a single km is for that place. */
export function stretchOfNotice({ fromChainage, toChainage }: Notice): Stretch | undefined {
  const [fromKm, toKm] = [fromChainage ?? toChainage, toChainage ?? fromChainage];
  return fromKm === undefined ? undefined : stretchBetween(toMetres(fromKm), toMetres(toKm!));
}

export function bearsOn(notice: Notice, { lowM, highM }: Stretch): boolean {
  const stretch = stretchOfNotice(notice);
  return !stretch || (stretch.lowM <= highM && lowM <= stretch.highM);
}
