import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { LatLng } from '@contract/fields';
import { RoadMap } from '@/components/map/RoadMap';
import { OptionSheet } from '@/components/pickers/OptionSheet';
import { useInterchangeOptions } from '@/components/pickers/useInterchangeOptions';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { RoadPlace } from '@/domain/position/whereabouts';
import { toMetres } from '@/domain/road/chainage';
import { METRES_IN } from '@/helpers/format';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { moveDraftTo, moveDraftToGps } from '@/core/drafting/editDraft';
import { selectHere, usePosition } from '@/stores/position';
import { lineOf } from '@/stores/reference';
import { makeStyles, radius, size } from '@/theme';
import { MarkerField } from './MarkerField';

const STEPS_BACK = { km: [0.5, 1, 2, 3], miles: [0.25, 0.5, 1, 2] };
const PIN_SPAN_M = 3_000;

/** Every way to move the place by hand. None needs a signal; the map needs a place to start from. */
export function PlaceCorrection({ point, chainageM, direction }: Partial<RoadPlace>): ReactElement {
  const { t, units } = useFormat();
  const styles = useStyles();
  const road = useRoad();
  const line = lineOf(road);
  const interchanges = useInterchangeOptions();
  const hasFix = usePosition((state) => selectHere(state) !== undefined);
  const [isChoosing, setIsChoosing] = useState(false);
  // A move by any other control empties the marker field, which would no longer be true.
  const [otherMoves, setOtherMoves] = useState(0);

  const stepsBack = STEPS_BACK[units].map((count) => ({
    count,
    metres: Math.round(count * METRES_IN[units]),
  }));

  function moveTo(target: LatLng): void {
    moveDraftTo(target);
    setOtherMoves(otherMoves + 1);
  }
  function moveToInterchange(id: string): void {
    const place = road.interchanges.find((each) => each.id === id);
    if (place) moveTo(line.pointAt(toMetres(place.chainageKm)));
  }
  function moveToGps(): void {
    moveDraftToGps();
    setOtherMoves(otherMoves + 1);
  }

  return (
    <>
      <MarkerField key={otherMoves} line={line} />
      <Inline wraps>
        <Button
          icon="git-merge-outline"
          label={t('report.place.interchange')}
          onPress={() => setIsChoosing(true)}
          style={styles.move}
          testID="report-interchange"
        />
        {hasFix && (
          <Button
            icon="locate-outline"
            label={t('report.place.here')}
            onPress={moveToGps}
            style={styles.move}
            testID="report-here"
          />
        )}
        {chainageM !== undefined &&
          direction &&
          stepsBack.map(({ count, metres }) => (
            <Button
              key={metres}
              label={t('report.place.back', { distance: t(`common.distance.${units}`, { value: count }) })}
              onPress={() => moveTo(line.pointAt(chainageM + (direction === 'UP' ? -metres : metres)))}
              style={styles.stepBack}
              testID={`report-back-${metres}`}
            />
          ))}
      </Inline>
      {chainageM !== undefined && !direction && (
        <Text variant="label" color="secondary">
          {t('report.place.backNeedsDirection')}
        </Text>
      )}
      {point && (
        <>
          <View style={styles.map}>
            <RoadMap
              label={t('report.place.map')}
              centre={point}
              spanM={PIN_SPAN_M}
              pin={point}
              onMovePin={moveTo}
            />
          </View>
          <Text variant="caption" color="muted">
            {t('report.place.map')}
          </Text>
        </>
      )}
      {isChoosing && (
        <OptionSheet
          label={t('report.place.interchange')}
          options={interchanges}
          onChange={moveToInterchange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ isLargeText }) => ({
  move: { width: '100%' },
  stepBack: { flexGrow: 1, flexBasis: isLargeText ? '100%' : '45%' },
  map: { height: size.map, borderRadius: radius.control, overflow: 'hidden' },
}));
