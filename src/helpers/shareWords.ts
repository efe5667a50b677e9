import type { Direction, LatLng } from '@contract/fields';
import type { IncidentType } from '@contract/incidents';
import type { RoadOutline } from '@contract/reference';
import { isUnsent, shownStatusOf, type OwnReport, type ShownStatus } from '@/domain/outbox/ownReport';
import type { RoughPlace, Whereabouts } from '@/domain/position/whereabouts';
import { toMetres } from '@/domain/road/chainage';
import { dateInIndia } from '@/domain/time';
import { notReceivedWords } from './deliveryWords';
import type { Format } from './format';
import { placeSentence } from './placeWords';

export interface SharedIncident {
  type: IncidentType;
  chainageKm?: number;
  direction?: Direction;
  status: ShownStatus;
  ref?: string;
  at?: number;
}

type Line = string | false | undefined;

const lines = (...all: Line[]): string => all.filter(Boolean).join('\n');

/** Google's own form of link, which opens in its app or in any browser. The app never requests it. */
const mapLink = ({ lat, lng }: LatLng): string =>
  `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)},${lng.toFixed(5)}`;

const roadName = ({ name, nameHi }: RoadOutline, format: Format): Line => format.inLanguage(name, nameHi);

/** Never "today", since it may be read tomorrow. */
const fullTime = (time: number, { date, clock }: Format): string =>
  `${date(dateInIndia(time))}, ${clock(time)}`;

const standing = (status: ShownStatus, ref: string | undefined, { t }: Format): string =>
  lines(
    t('followUp.shared.status', { status: t(`history.status.${status}`) }),
    ref && `${t('history.reference')}: ${ref}`,
  );

export function incidentMessage(road: RoadOutline, incident: SharedIncident, format: Format): string {
  const { t } = format;
  const { type, chainageKm, direction, at, status, ref } = incident;
  return lines(
    [t(`report.type.${type}`), roadName(road, format)].filter(Boolean).join(' · '),
    chainageKm === undefined
      ? t('road.noMarker')
      : placeSentence(road, { standing: 'on', chainageM: toMetres(chainageKm), direction }, format),
    at !== undefined && fullTime(at, format),
    standing(status, ref, format),
  );
}

/** It holds neither the call-back number nor any message. */
export function ownReportMessage(road: RoadOutline, report: OwnReport, format: Format): string {
  const { content, receipt, savedAt } = report;
  const at = content.observedAt ? Date.parse(content.observedAt) : savedAt;
  return lines(
    incidentMessage(road, { ...content, status: shownStatusOf(report), ref: receipt?.ref, at }, format),
    isUnsent(report) && notReceivedWords(report, format),
    mapLink(content),
  );
}

/** Where the caller was at the time given, with the report that they have open. */
export function whereaboutsMessage(
  road: RoadOutline,
  { place, at }: { place: Whereabouts | RoughPlace; at: number },
  report: OwnReport | undefined,
  format: Format,
): string {
  const { t, distance } = format;
  let words = t('road.noMarker');
  if ('accuracyM' in place) words = t('followUp.shared.rough', { distance: distance(place.accuracyM) });
  else if (place.standing !== 'off') words = placeSentence(road, place, format);
  return lines(
    t('followUp.shared.myPlace', { time: fullTime(at, format) }),
    roadName(road, format),
    words,
    report && t('followUp.shared.myReport', { type: t(`report.type.${report.content.type}`) }),
    report && standing(shownStatusOf(report), report.receipt?.ref, format),
    mapLink(place.point),
  );
}
