import { MAX_REFERENCE_BYTES } from '../../contract/limits';
import type { Reference } from '../../contract/reference';
import { dateInIndia } from '../../src/domain/time';
import { checkContacts } from './checks/contacts';
import { checkEntryExitTariff } from './checks/entryExitTariff';
import { error, type Finding } from './checks/finding';
import { checkGeometry } from './checks/geometry';
import { checkPairRates } from './checks/pairRates';
import { checkPlaces } from './checks/places';
import { checkRates } from './checks/rates';
import { checkSegments } from './checks/segments';
import type { Road } from './roadFile';
import { grouped, megabytes, printable } from './words';

function checkSize(road: Reference): Finding[] {
  const bytes = Buffer.byteLength(JSON.stringify(road));
  if (bytes <= MAX_REFERENCE_BYTES) return [];
  return [
    error(
      `The road comes to ${megabytes(bytes)}, and the app accepts ${megabytes(MAX_REFERENCE_BYTES)} at most. ` +
        `It has ${grouped(road.rates.length)} rates, ${grouped(road.pairRates?.length ?? 0)} pair fares, ${grouped(road.amenities.length)} amenities and ` +
        `${grouped(road.line?.length ?? 0)} line points: keep one expressway's fares, and drop past years.`,
    ),
  ];
}

/** Everything that is wrong or odd in a well-formed road, each with the row that it is about. */
export function findRoadFaults(road: Road, now = Date.now()): Finding[] {
  const tooLarge = checkSize(road);
  if (tooLarge.length > 0) return tooLarge;
  const today = dateInIndia(now);
  return [
    ...checkPlaces(road),
    ...checkGeometry(road),
    ...checkSegments(road),
    ...checkEntryExitTariff(road),
    ...checkRates(road, today),
    ...checkPairRates(road, today),
    ...checkContacts(road),
  ];
}

function sorted(
  findings: Finding[],
  isError: (finding: Finding) => boolean,
): { errors: string[]; warnings: string[] } {
  const messages = (wanted: boolean): string[] =>
    findings.filter((each) => isError(each) === wanted).map(({ message }) => printable(message));
  return { errors: messages(true), warnings: messages(false) };
}

/** Errors would give drivers wrong answers or none. Warnings are unusual, and may be right. */
export const checkRoad = (road: Road, now = Date.now()): ReturnType<typeof sorted> =>
  sorted(findRoadFaults(road, now), ({ level }) => level !== 'warning');

/** A backend's reply does not say what its operator has confirmed, so a doubt is only a warning. */
export const checkServedRoad = (road: Reference): ReturnType<typeof sorted> =>
  sorted(findRoadFaults(road), ({ level }) => level === 'error' || level === 'unfinished');
