import type { Interchange } from '../../../contract/reference';
import { metresAhead, toMetres } from '../road/chainage';
import { journeyBetween } from '../road/journey';
import { limitsAlong } from '../road/segments';
import type { FeedRow } from '../timeline/feed';
import type { Placed, Travel } from './alongRoad';
import type { Drive, Said } from './drive';
import { asIncidents, SAME_INCIDENT_M, type Hazard, type NoticeAhead } from './hazards';
import type { DriveRoad, ExitAhead, PlazaAhead, WayOut } from './wayOut';

export const WARN_FROM_M = { hazard: 3_000, exit: 2_000, plaza: 2_000, again: 600, limit: 300 };
/** First heard of this near, a thing is said once: the second time would follow within seconds. */
const SAID_ONCE_WITHIN_M = 800;

export type Subject =
  | Hazard
  | { kind: 'exit'; exit: ExitAhead; aheadM: number; isNow: boolean }
  | { kind: 'missedExit'; next?: ExitAhead; toll?: number }
  | { kind: 'plaza'; plaza: PlazaAhead; aheadM: number }
  | { kind: 'limit'; limitKmh: number; aheadM: number }
  | { kind: 'entry'; place: Interchange; distanceM: number }
  | { kind: 'begun' };

/** Something that is due to be spoken, with what to remember once it has been. */
export type Call = Subject & { marks: Said[] };

/** What is due depends on what lies ahead, and on this. */
export interface Listener {
  drive: Drive;
  travel: Travel;
  /** How far the vehicle will have gone before a sentence is understood. Anything nearer is as good as behind. */
  tooNearM: number;
}

export const wasSaid = ({ said }: Drive, key: string): boolean => said.some((mark) => mark.key === key);

const isDue = (aheadM: number, fromM: number, { tooNearM }: Listener): boolean =>
  aheadM > tooNearM && aheadM <= fromM;

/** For what is said twice: the stage that it is at, and the stages that saying it now would use up. */
function stagesAt(aheadM: number): { due: string; used: string[] } {
  return {
    due: aheadM <= WARN_FROM_M.again ? 'near' : 'far',
    used: aheadM <= SAID_ONCE_WITHIN_M ? ['far', 'near'] : ['far'],
  };
}

/** Remembered by place and not by report, since witnesses come and go. */
export function incidentCalls(reports: readonly Placed<FeedRow>[], listener: Listener): Call[] {
  const keyOf = (stage: string): string => `incident ${stage} ${listener.travel.direction}`;
  const firstUnsaid = reports.findIndex(({ atM, aheadM }) => {
    if (!isDue(aheadM, WARN_FROM_M.hazard, listener)) return false;
    const key = keyOf(stagesAt(aheadM).due);
    return !listener.drive.said.some(
      (mark) => mark.key === key && Math.abs(mark.atM! - atM) <= SAME_INCIDENT_M,
    );
  });
  if (firstUnsaid < 0) return [];
  const incident = asIncidents(reports.slice(firstUnsaid))[0]!;
  const marks = stagesAt(incident.aheadM).used.map((stage) => ({ key: keyOf(stage), atM: incident.atM }));
  return [{ ...incident, marks }];
}

export function noticeCalls(notices: readonly NoticeAhead[], listener: Listener): Call[] {
  const { drive, travel, tooNearM } = listener;
  return notices.flatMap((ahead) => {
    const { notice, aheadM, endsInM = Infinity } = ahead;
    // Turning round inside it does not repeat it, and coming to it again from its other end does.
    const [ever, thisWay] = [`notice ${notice.id}`, `notice ${notice.id} ${travel.direction}`];
    if (endsInM <= tooNearM || (aheadM ?? 0) > WARN_FROM_M.hazard) return [];
    if (wasSaid(drive, aheadM === undefined ? ever : thisWay)) return [];
    return { ...ahead, marks: [{ key: ever }, { key: thisWay }] };
  });
}

export function exitCalls({ exit, hasMissedExit, toll }: WayOut, listener: Listener): Call[] {
  const { drive, travel } = listener;
  if (hasMissedExit) {
    const key = `missed ${travel.direction}`;
    return wasSaid(drive, key) ? [] : [{ kind: 'missedExit', next: exit, toll, marks: [{ key }] }];
  }
  if (exit?.aheadM === undefined || !isDue(exit.aheadM, WARN_FROM_M.exit, listener)) return [];
  const { due, used } = stagesAt(exit.aheadM);
  const keyOf = (stage: string): string => `exit ${stage} ${travel.direction}`;
  if (wasSaid(drive, keyOf(due))) return [];
  const marks = used.map((stage) => ({ key: keyOf(stage), atM: toMetres(exit.place.chainageKm) }));
  return [{ kind: 'exit', exit, aheadM: exit.aheadM, isNow: used.includes('near'), marks }];
}

export function plazaCalls(plazas: readonly PlazaAhead[], listener: Listener): Call[] {
  const { drive, travel } = listener;
  return plazas.flatMap((plaza) => {
    const aheadM = metresAhead(travel.atM, plaza.atM, travel.direction);
    const key = `plaza ${plaza.place.id} ${travel.direction}`;
    if (!isDue(aheadM, WARN_FROM_M.plaza, listener) || wasSaid(drive, key)) return [];
    return { kind: 'plaza', plaza, aheadM, marks: [{ key, atM: plaza.atM }] };
  });
}

export function limitCalls({ segments }: DriveRoad, listener: Listener): Call[] {
  const { drive, travel } = listener;
  const { atM, direction } = travel;
  const reachM = (direction === 'UP' ? 1 : -1) * (WARN_FROM_M.limit + 1);
  const limits = limitsAlong(segments, journeyBetween(atM, atM + reachM), drive.vehicleClass);
  return limits.flatMap(({ chainageM, limitKmh }, index) => {
    const aheadM = metresAhead(atM, chainageM, direction);
    const key = `limit ${chainageM} ${direction}`;
    const isLower = limitKmh < (limits[index - 1]?.limitKmh ?? 0);
    if (!isLower || !isDue(aheadM, WARN_FROM_M.limit, listener) || wasSaid(drive, key)) return [];
    return { kind: 'limit', limitKmh, aheadM, marks: [{ key, atM: chainageM }] };
  });
}

/** Incidents first, then whatever is nearest, and last what has no place ahead. */
export function byUrgency(a: Call, b: Call): number {
  const rankOf = (call: Call): number => {
    if (call.kind === 'incident') return -2;
    if (call.kind === 'missedExit') return -1;
    return ('aheadM' in call ? call.aheadM : undefined) ?? Number.MAX_SAFE_INTEGER;
  };
  return rankOf(a) - rankOf(b);
}
