import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { lastKnownWords, placeSentence } from '@/helpers/placeWords';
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
  const sentence = placeSentence(road, { ...reading.snap, direction: reading.direction }, format);
  return (
    <Text variant="label" color="secondary" testID="report-last-known">
      {lastKnownWords(sentence, reading.takenAt, now, format)}
    </Text>
  );
}
