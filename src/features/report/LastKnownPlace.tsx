import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { lastKnownWords } from '@/helpers/placeWords';
import { usePhoneTime } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { usePosition } from '@/stores/position';

/** A fix that is too old to stand as the place still helps someone who must guess their km. */
export function LastKnownPlace(): ReactElement | null {
  const format = useFormat();
  const road = useRoad();
  const phoneTime = usePhoneTime();
  const here = usePosition((state) => state.here);
  if (here?.chainageM === undefined) return null;
  return (
    <Text variant="label" color="secondary" testID="report-last-known">
      {lastKnownWords(road, here, format.agoExactly(here.takenAt, phoneTime), format)}
    </Text>
  );
}
