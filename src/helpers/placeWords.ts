import type { Direction } from '@contract/fields';
import type { IncidentType } from '@contract/incidents';
import type { RoadOutline } from '@contract/reference';
import { inRoadOrder, toMetres } from '@/domain/road/chainage';
import { landmarkFor } from '@/domain/road/landmark';
import type { Format } from './format';

/** The town that a direction leads to; without `towards`, the interchange at that end. */
export function endName(road: RoadOutline, direction: Direction, format: Format): string {
  if (road.towards) return format.inLanguage(road.towards[direction], road.towardsHi?.[direction]);
  return format.name(inRoadOrder(road.interchanges).at(direction === 'UP' ? -1 : 0)!);
}

export const towards = (road: RoadOutline, direction: Direction, format: Format): string =>
  format.t('road.towards', { place: endName(road, direction, format) });

interface Spot {
  chainageM: number;
  direction?: Direction;
}

/** "km 84.3, towards Mysuru" */
function spotWords(road: RoadOutline, { chainageM, direction }: Spot, format: Format): string {
  return [format.marker(chainageM), direction && towards(road, direction, format)].filter(Boolean).join(', ');
}

/** "km 84.3, towards Mysuru, 4.6 km after Maddur": a sentence to read out on the phone. */
export function placeSentence(road: RoadOutline, spot: Spot, format: Format): string {
  const landmark = landmarkFor(road.interchanges, spot.chainageM, spot.direction);
  const place = format.name(landmark.place);
  const near =
    landmark.relation === 'between'
      ? format.t('road.landmark.between', { place, other: format.name(landmark.other) })
      : format.t(`road.landmark.${landmark.relation}`, {
          place,
          distance: format.distance(landmark.distanceM),
        });
  return `${spotWords(road, spot, format)}, ${near}`;
}

/** A place that is no longer current, with its age. */
export function lastKnownWords(sentence: string, takenAt: number, now: number, format: Format): string {
  return format.t('sos.lastKnown', { age: format.ago(takenAt, now), place: sentence });
}

/** Where an incident is, for a row. */
export function incidentPlace(
  road: RoadOutline,
  { chainageKm, direction }: { chainageKm?: number; direction?: Direction },
  format: Format,
): string {
  if (chainageKm === undefined) return format.t('road.noMarker');
  return spotWords(road, { chainageM: toMetres(chainageKm), direction }, format);
}

/** "Breakdown · km 84.3, towards Mysuru" */
export function incidentSummary(
  road: RoadOutline,
  incident: { type: IncidentType; chainageKm?: number; direction?: Direction },
  format: Format,
): string {
  return `${format.t(`report.type.${incident.type}`)} · ${incidentPlace(road, incident, format)}`;
}
