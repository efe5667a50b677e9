import { useMemo, useState } from 'react';
import type { Trip } from '@/domain/road/trip';
import { estimateJourney } from '@/domain/tolls/estimate';
import { useToday } from '@/hooks/useClock';
import { usePlannedTrip, useRouteChoice } from '@/hooks/usePlannedTrip';
import { useReference } from '@/stores/reference';
import { changePlannedTrip, changeTrips, useTrips } from '@/stores/trips';
import type { PlannedJourney } from './PlannedJourney';

interface Plan {
  trip: Trip;
  result?: PlannedJourney;
  fault?: 'incomplete' | 'samePoint';
  change: (change: Partial<Trip>) => void;
  calculate: () => void;
}

export function usePlan(): Plan {
  const reference = useReference((state) => state.reference);
  const hasCalculated = useTrips((state) => state.hasCalculated);
  const trip = usePlannedTrip();
  const route = useRouteChoice(trip);
  // Counting presses redraws the screen, and so reads the date again, even when nothing else has changed.
  const [presses, setPresses] = useState(0);
  const date = useToday();

  const result = useMemo(() => {
    if (!reference || !hasCalculated || route.state !== 'ready') return undefined;
    const question = { ...route, vehicleClass: trip.vehicleClass, date };
    return { reference, trip, route, question, estimate: estimateJourney(reference, question) };
  }, [reference, hasCalculated, route, trip, date]);

  const showsFault = presses > 0 || (hasCalculated && route.state === 'samePoint');
  return {
    trip,
    result,
    fault: route.state !== 'ready' && showsFault ? route.state : undefined,
    change: changePlannedTrip,
    calculate() {
      setPresses(presses + 1);
      if (route.state === 'ready') void changeTrips({ hasCalculated: true });
    },
  };
}
