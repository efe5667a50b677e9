import type { ReactElement } from 'react';
import { DIRECTIONS, type Direction } from '@contract/fields';
import { endName } from '@/helpers/placeWords';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { Segments } from '../ui/Segments';

interface Props {
  value: Direction | undefined;
  onChange: (direction: Direction) => void;
  testIDPrefix: string;
}

/** The direction of travel, chosen by the town that it leads to. */
export function DirectionSegments({ value, onChange, testIDPrefix }: Props): ReactElement {
  const format = useFormat();
  const road = useRoad();
  return (
    <Segments
      label={format.t('report.place.direction')}
      options={DIRECTIONS.map((direction) => ({
        value: direction,
        label: format.t('report.place.towards', { place: endName(road, direction, format) }),
        testID: `${testIDPrefix}-towards-${direction}`,
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
