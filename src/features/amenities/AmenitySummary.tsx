import type { ReactElement } from 'react';
import type { Amenity } from '@contract/reference';
import { Text } from '@/components/ui/Text';
import { metresTo, type Origin } from '@/domain/amenities/nearest';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { selectHere, usePosition } from '@/stores/position';
import { whereWords } from './amenityWords';

// Each selects its words, so that a fix redraws it only when they change.

export function AmenityDistance({ amenity, origin }: { amenity: Amenity; origin: Origin }): ReactElement {
  const { distance } = useFormat();
  const words = usePosition((state) => {
    const point = 'point' in origin ? selectHere(state)?.point : undefined;
    return distance(metresTo(amenity, point ? { point } : origin));
  });
  return <Text isMedium>{words}</Text>;
}

export function AmenityFacts({ amenity }: { amenity: Amenity }): string {
  const format = useFormat();
  const road = useRoad();
  const where = usePosition((state) => whereWords(amenity, selectHere(state), road, format));
  return [format.t(`amenities.category.${amenity.category}`), where, amenity.phone]
    .filter(Boolean)
    .join(' · ');
}
