import type { StripStop } from '@/components/road/StripMap';
import { metresAhead, toMetres } from '@/domain/road/chainage';
import { liesOn } from '@/domain/road/journey';
import { limitsAlong } from '@/domain/road/segments';
import type { FeedRow } from '@/domain/timeline/feed';
import type { Format } from '@/helpers/format';
import { fareWords } from '@/helpers/tollWords';
import type { PlannedJourney } from './PlannedJourney';

/** Everything that the strip map shows of a journey, in travel order. */
export function journeyStops(
  result: PlannedJourney,
  incidents: FeedRow[],
  format: Format,
  now: number,
): StripStop[] {
  const { t, name, marker, speed, ago } = format;
  const { reference, route, estimate, trip } = result;
  const { journey } = route;
  const { lines } = estimate.toll;
  const dueAtExit = lines.find((line) => line.kind === 'pair');
  const stop = (
    kind: StripStop['kind'],
    id: string,
    chainageM: number,
    title: string,
    note?: string,
  ): StripStop => ({
    key: `${kind} ${id}`,
    kind,
    chainageM,
    title,
    detail: [note, marker(chainageM)].filter(Boolean).join(' · '),
  });

  const limits = limitsAlong(reference.segments, journey, trip.vehicleClass);
  const limitAtEntry = limits[0]?.chainageM === journey.fromM ? limits.shift() : undefined;
  const limitWords = (limitKmh: number): string => t('plan.limit', { speed: speed(limitKmh) });

  const between = [
    ...reference.interchanges
      .filter(
        (place) =>
          place !== route.entry && place !== route.exit && liesOn(journey, toMetres(place.chainageKm)),
      )
      .map((place) => stop('interchange', place.id, toMetres(place.chainageKm), name(place))),
    ...lines
      .filter((line) => line.kind === 'plaza')
      .map(({ paidAt, fare }) => ({
        ...stop('plaza', paidAt.id, toMetres(paidAt.chainageKm), name(paidAt), t('plan.plaza')),
        value: fareWords(fare, format),
      })),
    ...limits.map(({ chainageM, limitKmh }) =>
      stop('limit', String(chainageM), chainageM, limitWords(limitKmh)),
    ),
    ...incidents.map((row) =>
      stop(
        'incident',
        row.id,
        toMetres(row.chainageKm!),
        t(`report.type.${row.type}`),
        ago(row.createdAt, now),
      ),
    ),
  ].sort((a, b) => metresAhead(b.chainageM, a.chainageM, journey.direction));

  return [
    stop(
      'end',
      route.entry.id,
      journey.fromM,
      name(route.entry),
      limitAtEntry && limitWords(limitAtEntry.limitKmh),
    ),
    ...between,
    {
      ...stop('end', route.exit.id, journey.toM, name(route.exit), dueAtExit && t('plan.payHere')),
      value: dueAtExit && fareWords(dueAtExit.fare, format),
    },
  ];
}
