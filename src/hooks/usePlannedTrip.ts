import { useMemo } from 'react';
import { chooseRoute, type RouteChoice } from '@/domain/road/journey';
import type { Trip } from '@/domain/road/trip';
import { useReference } from '@/stores/reference';
import { useSettings } from '@/stores/settings';
import { useTrips } from '@/stores/trips';

export function useRouteChoice({ entryId, exitId }: Trip): RouteChoice {
  const interchanges = useReference((state) => state.reference?.interchanges);
  return useMemo(() => chooseRoute(interchanges ?? [], { entryId, exitId }), [interchanges, entryId, exitId]);
}

/** The trip that is chosen on Plan. */
export function usePlannedTrip(): Trip {
  const last = useTrips((state) => state.last);
  const defaultClass = useSettings((state) => state.vehicleClass);
  return useMemo(() => ({ ...last, vehicleClass: last.vehicleClass ?? defaultClass }), [last, defaultClass]);
}
