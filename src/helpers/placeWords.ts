import type { Direction, LatLng } from '@contract/fields';
import type { IncidentType } from '@contract/incidents';
import type { Notice } from '@contract/notices';
import type { RoadOutline } from '@contract/reference';
import type { RoadPlace, Whereabouts } from '@/domain/position/whereabouts';
import { inRoadOrder, toMetres } from '@/domain/road/chainage';
import { landmarkFor } from '@/domain/road/landmark';
import type { Format } from './format';

/** Any less would read "0.0". */
const LEAST_SHOWN_M = 100;

/** "Mysuru" for "Mysuru (Outer Ring Road)", where room or time is short. */
export const shortName = (place: { name: string; nameHi?: string }, format: Format): string =>
  format.name(place).replace(/\s+\(.*\)$/, '');

/** The town that a direction leads to; without `towards`, the interchange at that end. */
export function endName(road: RoadOutline, direction: Direction, format: Format): string {
  if (road.towards) return format.inLanguage(road.towards[direction], road.towardsHi?.[direction]);
  return format.name(inRoadOrder(road.interchanges).at(direction === 'UP' ? -1 : 0)!);
}

export const towards = (road: RoadOutline, direction: Direction, format: Format): string =>
  format.t('road.towards', { place: endName(road, direction, format) });

const joined = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(', ');

function landmarkWords(
  road: RoadOutline,
  chainageM: number,
  direction: Direction | undefined,
  format: Format,
): string {
  const landmark = landmarkFor(road.interchanges, chainageM, direction);
  const place = format.name(landmark.place);
  return landmark.relation === 'between'
    ? format.t('road.landmark.between', { place, other: format.name(landmark.other) })
    : format.t(`road.landmark.${landmark.relation}`, {
        place,
        distance: format.distance(landmark.distanceM),
      });
}

/**
 * A sentence to read out on the phone: "km 84.3, towards Mysuru, 4.6 km after Maddur", or
 * "near km 40.0, 1.8 km off the expressway".
 */
export function placeSentence(road: RoadOutline, place: Omit<RoadPlace, 'point'>, format: Format): string {
  const { t, marker, distance } = format;
  const { standing, chainageM, offsetM = 0, direction } = place;
  if (chainageM === undefined) return t('road.position.offRoad');
  return joined(
    standing === 'on' ? marker(chainageM) : t('road.nearMarker', { marker: marker(chainageM) }),
    direction && towards(road, direction, format),
    standing === 'near'
      ? t('road.offBy', { distance: distance(Math.max(offsetM, LEAST_SHOWN_M)) })
      : landmarkWords(road, chainageM, direction, format),
  );
}

/** A place that is no longer current, with its age. */
export function lastKnownWords(road: RoadOutline, here: Whereabouts, age: string, format: Format): string {
  const place = here.standing === 'off' ? format.t('road.noMarker') : placeSentence(road, here, format);
  return format.t('road.lastKnown', { age, place });
}

export const coordinateWords = ({ lat, lng }: LatLng): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** "km 52.3 – km 55.8 · until 18:00" */
export function noticeScope(notice: Notice, now: number, { t, marker, when }: Format): string {
  const ends = [notice.fromChainage, notice.toChainage].flatMap((km) =>
    km === undefined ? [] : marker(toMetres(km)),
  );
  const until = t('alerts.notices.until', { when: when(Date.parse(notice.validUntil), now) });
  return `${ends.join(' – ') || t('alerts.notices.wholeRoad')} · ${until}`;
}

/** Where an incident is, for a row. */
export function incidentPlace(
  road: RoadOutline,
  { chainageKm, direction }: { chainageKm?: number; direction?: Direction },
  format: Format,
): string {
  if (chainageKm === undefined) return format.t('road.noMarker');
  return joined(format.marker(toMetres(chainageKm)), direction && towards(road, direction, format));
}

/** "Breakdown · km 84.3, towards Mysuru" */
export function incidentSummary(
  road: RoadOutline,
  incident: { type: IncidentType; chainageKm?: number; direction?: Direction },
  format: Format,
): string {
  return `${format.t(`report.type.${incident.type}`)} · ${incidentPlace(road, incident, format)}`;
}
