import { useMemo } from 'react';
import { toMetres } from '@/domain/road/chainage';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import type { Option } from './OptionSheet';

/** The interchanges in road order, each with its km. */
export function useInterchangeOptions(): Option<string>[] {
  const { interchanges } = useRoad();
  const format = useFormat();
  return useMemo(
    () =>
      [...interchanges]
        .sort((a, b) => a.order - b.order)
        .map((place) => ({
          id: place.id,
          label: format.name(place),
          detail: () => format.marker(toMetres(place.chainageKm)),
        })),
    [interchanges, format],
  );
}
