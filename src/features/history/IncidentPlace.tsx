import type { ReactElement } from 'react';
import type { Interchange } from '@contract/reference';
import { StripMap, type StripStop } from '@/components/road/StripMap';
import { Card } from '@/components/ui/Card';
import { toMetres } from '@/domain/road/chainage';
import { interchangesAround } from '@/domain/road/landmark';
import { incidentPlace } from '@/helpers/placeWords';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import type { IncidentView } from './incidentView';

/** The incident between the interchanges on either side of it, in its direction of travel. */
export function IncidentPlace({ view }: { view: IncidentView }): ReactElement | null {
  const format = useFormat();
  const road = useRoad();
  if (view.chainageKm === undefined) return null;

  const chainageM = toMetres(view.chainageKm);
  const { below, above } = interchangesAround(road.interchanges, chainageM);
  const end = (place: Interchange | undefined): StripStop[] => {
    if (!place) return [];
    const placeM = toMetres(place.chainageKm);
    return [
      {
        key: place.id,
        kind: 'end',
        chainageM: placeM,
        title: format.name(place),
        detail: format.marker(placeM),
      },
    ];
  };
  const title = format.t(`report.type.${view.type}`);
  const stops: StripStop[] = [
    ...end(below),
    { key: 'incident', kind: 'incident', chainageM, title, detail: incidentPlace(road, view, format) },
    ...end(above),
  ];
  return (
    <Card title={format.t('history.place')}>
      <StripMap
        label={format.t('history.place')}
        stops={view.direction === 'DOWN' ? stops.reverse() : stops}
      />
    </Card>
  );
}
