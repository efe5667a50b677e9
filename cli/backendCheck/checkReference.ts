import { MAX_REFERENCE_BYTES } from '../../contract/limits';
import { MESSAGES_FEATURE, PHOTO_UPLOAD_FEATURE, type Reference } from '../../contract/reference';
import { ReferenceReplySchema } from '../../contract/replies/reference';
import { checkServedRoad } from '../road/checkRoad';
import type { Backend } from './Backend';
import { checkRecord, sayDepartures } from './departures';
import type { Say } from './Findings';
import { REFERENCE, REFERENCE_LISTS } from './recordKinds';
import { jsonOf, readAs, sayHowItArrived } from './replies';

const ROAD_FAULTS_SHOWN = 10;

function sayOptionalParts(say: Say, road: Reference): void {
  const parts = Object.entries({
    name: road.name,
    attribution: road.attribution,
    towards: road.towards,
    line: road.line,
    monthlyTripCap: road.monthlyTripCap,
    annualPass: road.annualPass,
    'plaza directions': road.plazas.some(({ direction }) => direction),
    'Hindi names': road.interchanges.some(({ nameHi }) => nameHi),
    pairRates: road.pairRates?.length,
    smsNumber: road.smsNumber,
    [PHOTO_UPLOAD_FEATURE]: road.features?.includes(PHOTO_UPLOAD_FEATURE),
    [MESSAGES_FEATURE]: road.features?.includes(MESSAGES_FEATURE),
  });
  const namesWhere = (isPresent: boolean): string =>
    parts.flatMap(([name, value]) => (Boolean(value) === isPresent ? [name] : [])).join(', ') || 'none';
  say('note', `Optional parts present: ${namesWhere(true)}.`);
  say('note', `Optional parts absent: ${namesWhere(false)}.`);
}

function sayRoadFaults(say: Say, verdict: 'FAIL' | 'WARN', faults: string[]): void {
  for (const fault of faults.slice(0, ROAD_FAULTS_SHOWN)) say(verdict, fault);
  if (faults.length > ROAD_FAULTS_SHOWN) {
    const others = faults.length - ROAD_FAULTS_SHOWN;
    say(verdict, `And ${others} more. Save the reply and run "expressway road check" on it.`);
  }
}

/** Gives the road as the app would read it. */
export async function checkReference(say: Say, backend: Backend): Promise<Reference> {
  const reply = await backend.call('/reference', { maxBytes: MAX_REFERENCE_BYTES });
  const json = jsonOf(reply);
  sayHowItArrived(say, reply);
  const served = checkRecord(say, 'reference', json, REFERENCE);
  for (const [list, kind] of Object.entries(REFERENCE_LISTS)) {
    sayDepartures(say, list, served[list as keyof typeof REFERENCE_LISTS] ?? [], kind);
  }
  const road = readAs(ReferenceReplySchema, json);
  const fares = road.rates.length + (road.pairRates?.length ?? 0);
  say(
    'ok',
    `The app reads ${road.interchanges.length} interchanges, ${road.plazas.length} plazas and ${fares} rates.`,
  );

  const { errors, warnings } = checkServedRoad(road);
  sayRoadFaults(say, 'FAIL', errors);
  sayRoadFaults(say, 'WARN', warnings);
  sayOptionalParts(say, road);
  return road;
}
