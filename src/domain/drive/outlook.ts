import type { Amenity, Interchange } from '../../../contract/reference';
import { servedDirection } from '../amenities/nearest';
import type { Whereabouts } from '../position/whereabouts';
import { metresAhead, toMetres } from '../road/chainage';
import { metresBetween } from '../road/polyline';
import { dateInIndia, SECOND_MS } from '../time';
import { lookerAlongRoad, type Travel } from './alongRoad';
import {
  byUrgency,
  exitCalls,
  incidentCalls,
  limitCalls,
  noticeCalls,
  plazaCalls,
  WARN_FROM_M,
  wasSaid,
  type Call,
} from './calls';
import { isOnRoad, type Drive } from './drive';
import { asIncidents, noticesAhead, reportsAhead, type Hazard, type News } from './hazards';
import type { Progress } from './progress';
import { interchangeOf, wayOut, type DriveRoad, type ExitAhead, type PlazaAhead } from './wayOut';

export const STRIP_M = 10_000;
/** From choosing a sentence to the driver having heard what it is about. */
const HEARING_MS = 2 * SECOND_MS;
const AT_ENTRY_M = 500;

export interface Situation {
  drive: Drive;
  road: DriveRoad;
  amenities: readonly Amenity[];
  news: News;
  /** Only while it is current. */
  here?: Whereabouts;
  /** As of the last fix on the road, however old. */
  progress?: Progress;
  /** By the app's clock, and by the phone's own, which is what `here` is timed by. */
  now: number;
  phoneTime: number;
}

export interface StripMark {
  kind: 'incident' | 'notice' | 'plaza' | 'exit' | 'fuel';
  aheadM: number;
  /** For a notice, which has a length. */
  endsInM?: number;
}

export interface Outlook {
  /** Only `watching` has looked ahead. In the other states, no hazard means that none can be known. */
  state: 'noPosition' | 'offRoad' | 'noDirection' | 'watching';
  hazard?: Hazard;
  /** Until it is reached. Off the road, its distance is a straight line. */
  entry?: { place: Interchange; distanceM: number };
  exit?: ExitAhead;
  toll?: number;
  plaza?: PlazaAhead & { aheadM?: number };
  fuel?: { place: Amenity; aheadM: number };
  strip: StripMark[];
  /** What is due to be spoken and has not been, the most urgent first. */
  calls: Call[];
}

const fuelAhead = lookerAlongRoad<Amenity>(({ category }) => category === 'FUEL');

function nextFuel(amenities: readonly Amenity[], travel: Travel): Outlook['fuel'] {
  for (const { item, aheadM } of fuelAhead(amenities, travel))
    if ((servedDirection(item) ?? travel.direction) === travel.direction) return { place: item, aheadM };
  return undefined;
}

function entryAhead({ road, drive, here }: Situation): Outlook['entry'] {
  const [place, exit] = [interchangeOf(road, drive.entryId), interchangeOf(road, drive.exitId)];
  if (!place || !exit || !here) return undefined;
  if (!isOnRoad(here))
    return drive.hasJoined ? undefined : { place, distanceM: metresBetween(here.point, place) };
  const way = exit.chainageKm > place.chainageKm ? 'UP' : 'DOWN';
  const distanceM = metresAhead(here.chainageM!, toMetres(place.chainageKm), way);
  return distanceM > AT_ENTRY_M && (here.direction ?? way) === way ? { place, distanceM } : undefined;
}

/** A near incident comes before anything, and a notice that already applies only before what is far off. */
function nextHazard(hazards: Hazard[]): Hazard | undefined {
  const rankOf = (hazard: Hazard): number => {
    if (hazard.kind === 'incident') return hazard.aheadM <= WARN_FROM_M.hazard ? -1 : hazard.aheadM;
    return hazard.aheadM ?? (hazard.endsInM === undefined ? STRIP_M + 1 : WARN_FROM_M.hazard);
  };
  return hazards.reduce<Hazard | undefined>(
    (next, hazard) => (next && rankOf(next) <= rankOf(hazard) ? next : hazard),
    undefined,
  );
}

/** What a driver hears first, and only first: how far the entry is, or else that the voice is at work. */
function openingCalls({ drive }: Situation, entry: Outlook['entry'], isWatching: boolean): Call[] {
  if (entry && entry.distanceM > AT_ENTRY_M && !wasSaid(drive, 'entry'))
    return [{ kind: 'entry', ...entry, marks: [{ key: 'entry' }] }];
  return isWatching && !wasSaid(drive, 'begun') ? [{ kind: 'begun', marks: [] }] : [];
}

/** All that the screen, the strip and the voice know of the road ahead. */
export function lookAhead(situation: Situation): Outlook {
  const { drive, road, news, here, progress, now } = situation;
  const date = dateInIndia(now);
  const entry = entryAhead(situation);

  if (!here || !progress || !isOnRoad(here)) {
    // The exit and the toll stand as they last were, and no distance does.
    const last = drive.hasJoined ? { atM: progress?.atM, direction: progress?.way } : {};
    const { exit, toll, plazas } = wayOut(road, drive, last, date);
    return {
      state: here ? 'offRoad' : 'noPosition',
      entry,
      exit: exit && { place: exit.place, isInstead: exit.isInstead },
      toll,
      plaza: plazas[0],
      strip: [],
      calls: openingCalls(situation, entry, false),
    };
  }

  const { atM } = progress;
  const { direction } = here;
  const way = wayOut(road, drive, { atM, direction }, date);
  const { exit, toll } = way;
  const plazas = way.plazas.map((plaza) => ({ ...plaza, aheadM: Math.abs(plaza.atM - atM) }));
  const figures = { entry, exit, toll, plaza: plazas[0] };
  if (!direction)
    return { state: 'noDirection', ...figures, strip: [], calls: openingCalls(situation, entry, false) };

  const travel = { atM, direction };
  const reports = reportsAhead(news, travel, now, STRIP_M);
  const notices = noticesAhead(news.notices, travel, now);
  const hazards = [...asIncidents(reports), ...notices];
  const shownWithinM = exit && !exit.isInstead ? Math.max(exit.aheadM!, STRIP_M) : Infinity;
  const fuel = nextFuel(situation.amenities, travel);

  const tooNearM =
    ((here.speedKmh ?? 0) / 3600) * (Math.max(situation.phoneTime - here.takenAt, 0) + HEARING_MS);
  const listener = { drive, travel, tooNearM };
  const ofOthers = reports.filter(({ item }) => !news.ownIds.has(item.id));
  const calls = [
    ...incidentCalls(ofOthers, listener),
    // Off a surveyed line, the vehicle may have taken its exit.
    ...(way.hasMissedExit && here.standing !== 'on' ? [] : exitCalls(way, listener)),
    ...plazaCalls(plazas, listener),
    ...limitCalls(road, listener),
    ...noticeCalls(notices, listener),
    ...openingCalls(situation, entry, true),
  ];

  const marks: StripMark[] = [
    ...notices.flatMap(({ aheadM = 0, endsInM }) =>
      endsInM === undefined ? [] : { kind: 'notice' as const, aheadM, endsInM },
    ),
    ...(fuel ? [{ kind: 'fuel' as const, aheadM: fuel.aheadM }] : []),
    ...plazas.map(({ aheadM }) => ({ kind: 'plaza' as const, aheadM })),
    ...(exit ? [{ kind: 'exit' as const, aheadM: exit.aheadM! }] : []),
    ...hazards.flatMap((hazard) =>
      hazard.kind === 'incident' ? { kind: hazard.kind, aheadM: hazard.aheadM } : [],
    ),
  ];
  return {
    state: 'watching',
    ...figures,
    hazard: nextHazard(hazards.filter(({ aheadM = 0 }) => aheadM <= shownWithinM)),
    fuel,
    strip: marks.filter(({ aheadM }) => aheadM <= STRIP_M),
    calls: here.isCrossing ? [] : calls.sort(byUrgency),
  };
}

/** Any warning shows that the voice is at work, so nothing need say so after it. */
export function havingSaid(drive: Drive, { kind, marks }: Call): Drive {
  const begun = kind === 'entry' && !drive.hasJoined ? [] : [{ key: 'begun' }];
  const isNew = (mark: { key: string; atM?: number }): boolean =>
    mark.atM !== undefined || !wasSaid(drive, mark.key);
  return { ...drive, said: [...drive.said, ...[...marks, ...begun].filter(isNew)] };
}
