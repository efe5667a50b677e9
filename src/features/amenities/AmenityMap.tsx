import type { ReactElement } from 'react';
import type { Amenity } from '@contract/reference';
import { RoadMap } from '@/components/map/RoadMap';
import { Stack } from '@/components/ui/layout';
import type { Origin } from '@/domain/amenities/nearest';
import { metresBetween } from '@/domain/road/polyline';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { lineOf } from '@/stores/reference';
import { CATEGORY_ICONS } from './amenityWords';

const MOST_MARKERS = 60;
const NEAREST_IN_VIEW = 4;
const LEAST_REACH_M = 1_000;

interface Props {
  /** Nearest first. */
  amenities: Amenity[];
  origin: Origin;
  onOpen: (amenity: Amenity) => void;
}

export function AmenityMap({ amenities, origin, onOpen }: Props): ReactElement {
  const { t, name } = useFormat();
  const road = useRoad();
  const centre = 'point' in origin ? origin.point : lineOf(road).pointAt(origin.chainageM);
  const reachM = Math.max(
    LEAST_REACH_M,
    ...amenities.slice(0, NEAREST_IN_VIEW).map((each) => metresBetween(centre, each)),
  );
  const markers = amenities.slice(0, MOST_MARKERS).map((amenity) => ({
    id: amenity.id,
    point: amenity,
    label: name(amenity),
    icon: CATEGORY_ICONS[amenity.category],
    onPress: () => onOpen(amenity),
  }));
  return (
    <Stack fills>
      <RoadMap
        label={t('amenities.mapLabel')}
        centre={centre}
        spanM={2.4 * reachM}
        pin={centre}
        markers={markers}
      />
    </Stack>
  );
}
