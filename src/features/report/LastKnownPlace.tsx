import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { placeSentence } from '@/helpers/placeWords';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { usePosition } from '@/stores/position';

/** A fix that is too old to stand as the place still helps someone who must guess their km. */
export function LastKnownPlace(): ReactElement | null {
  const format = useFormat();
  const road = useRoad();
  const now = useNow();
  const reading = usePosition((state) => state.reading);
  if (!reading?.snap) return null;
  return (
    <Text variant="label" color="secondary" testID="report-last-known">
      {format.t('sos.lastKnown', {
        age: format.ago(reading.takenAt, now),
        place: placeSentence(road, { ...reading.snap, direction: reading.direction }, format),
      })}
    </Text>
  );
}
