import { useEffect } from 'react';
import type { Amenity } from '@contract/reference';
import type { Rows } from '@contract/replies/fields';
import { loadRestOfRoad, useReference } from '@/stores/reference';

/** Undefined while they load, or while there is no road. Neither that nor `lost` means "none". */
export function useAmenities(): Rows<Amenity> | 'lost' | undefined {
  const road = useReference((state) => state.reference);
  useEffect(() => void loadRestOfRoad(), [road]);
  return useReference((state) => state.amenities);
}
