import { MAX_REFERENCE_BYTES } from '../../contract/limits';
import type { Reference } from '../../contract/reference';
import { dateInIndia } from '../../src/domain/time';
import { checkContacts } from './checks/contacts';
import { error, type Finding } from './checks/finding';
import { checkGeometry } from './checks/geometry';
import { checkPlaces } from './checks/places';
import { checkRates } from './checks/rates';
import { checkSegments } from './checks/segments';
import { grouped, megabytes } from './words';

function checkSize(road: Reference): Finding[] {
  const bytes = Buffer.byteLength(JSON.stringify(road));
  if (bytes <= MAX_REFERENCE_BYTES) return [];
  return [
    error(
      `The road comes to ${megabytes(bytes)}, and the app accepts ${megabytes(MAX_REFERENCE_BYTES)} at most. ` +
        `It has ${grouped(road.rates.length)} rates, ${grouped(road.amenities.length)} amenities and ` +
        `${grouped(road.line?.length ?? 0)} line points: keep one expressway's rates, drop past years, or simplify the line.`,
    ),
  ];
}

/** Everything that is wrong or odd in a well-formed road, each with the row that it is about. */
export function findRoadFaults(road: Reference, now = Date.now()): Finding[] {
  return [
    ...checkSize(road),
    ...checkPlaces(road),
    ...checkGeometry(road),
    ...checkSegments(road),
    ...checkRates(road, dateInIndia(now)),
    ...checkContacts(road),
  ];
}

/** Errors would give drivers wrong answers or none. Warnings are unusual, and may be right. */
export function checkRoad(road: Reference, now = Date.now()): { errors: string[]; warnings: string[] } {
  const findings = findRoadFaults(road, now);
  return {
    errors: findings.filter(({ level }) => level !== 'warning').map(({ message }) => message),
    warnings: findings.filter(({ level }) => level === 'warning').map(({ message }) => message),
  };
}
