import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { bestKnown } from '@/domain/position/whereabouts';
import type { Format } from '@/helpers/format';
import { usePhoneTime } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { selectHere, selectPositionStatus, usePosition, type PositionState } from '@/stores/position';
import { currentRoad, lineOf } from '@/stores/reference';

function originWords(state: PositionState, phoneTime: number, { t, marker, agoExactly }: Format): string {
  const here = selectHere(state);
  if (here) return t(here.standing === 'off' ? 'road.position.offRoad' : 'amenities.nearestFirst');
  const known = bestKnown(state.here, state.rough);
  if (!known) return t('road.position.searching');
  const chainageM = lineOf(currentRoad()).snap(known.point)?.chainageM;
  const place =
    chainageM === undefined ? t('amenities.yourArea') : t('amenities.about', { marker: marker(chainageM) });
  return selectPositionStatus(state) === 'coarse'
    ? t('amenities.fromRough', { place })
    : t('amenities.fromLastKnown', { place, age: agoExactly(known.takenAt, phoneTime) });
}

/** Says what the distances are measured from. */
export function OriginNote(): ReactElement {
  const format = useFormat();
  const phoneTime = usePhoneTime();
  return (
    <Text variant="label" color="secondary" testID="amenity-origin">
      {usePosition((state) => originWords(state, phoneTime, format))}
    </Text>
  );
}
