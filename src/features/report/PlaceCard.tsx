import { useState, type ReactElement } from 'react';
import { AllowLocationButton } from '@/components/road/AllowLocationButton';
import { DirectionSegments } from '@/components/road/DirectionSegments';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { IconSquare } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { placeSentence } from '@/helpers/placeWords';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import { editDraft } from '@/core/drafting/editDraft';
import { selectPositionStatus, usePosition } from '@/stores/position';
import { useTheme } from '@/theme';
import { AlreadyReported } from './AlreadyReported';
import { LastKnownPlace } from './LastKnownPlace';
import { PlaceCorrection } from './PlaceCorrection';
import { useDraftPlace } from './useDraftPlace';
import { useFault } from './useFault';

export function PlaceCard(): ReactElement {
  const format = useFormat();
  const { t } = format;
  const { isLargeText } = useTheme();
  const road = useRoad();
  const place = useDraftPlace();
  const { point, chainageM, direction } = place;
  const status = usePosition((state) => (point ? 'onRoad' : selectPositionStatus(state)));
  const [isCorrecting, setIsCorrecting] = useState(false);
  // Once GPS has failed the controls stay, or they would vanish at the first digit of a km marker.
  if (!point && status !== 'searching' && !isCorrecting) setIsCorrecting(true);

  const isOffRoad = point !== undefined && chainageM === undefined;
  let words = t('road.position.offRoad');
  if (chainageM !== undefined) words = placeSentence(road, { chainageM, direction }, format);
  else if (status !== 'onRoad') words = t(`road.position.${status}`);

  return (
    <Card title={t('report.place.title')}>
      <Inline gap="md">
        {!isLargeText && (
          <IconSquare name="location-outline" tone={chainageM === undefined ? 'warning' : 'accent'} />
        )}
        <Stack fills>
          <Text isMedium testID="report-place">
            {words}
          </Text>
          {chainageM === undefined && status !== 'searching' && (
            <Text variant="label" color="secondary">
              {t(isOffRoad ? 'report.place.offRoadDetail' : 'report.place.giveMarker')}
            </Text>
          )}
        </Stack>
      </Inline>
      {!point && status === 'noFix' && <LastKnownPlace />}
      <AllowLocationButton status={status} />
      <FieldError message={useFault('place')} />
      {isCorrecting && <PlaceCorrection {...place} />}
      {!isOffRoad && (
        <Stack gap="xs">
          <Text variant="label" isMedium aria-hidden>
            {t('report.place.direction')}
          </Text>
          <DirectionSegments
            value={direction}
            onChange={(value) => editDraft({ direction: value })}
            testIDPrefix="report"
          />
        </Stack>
      )}
      {!isCorrecting && (
        <Button
          kind="link"
          icon="create-outline"
          label={t(point ? 'report.place.correct' : 'report.place.enter')}
          onPress={() => {
            void editDraft();
            setIsCorrecting(true);
          }}
          testID="report-place-correct"
        />
      )}
      {chainageM !== undefined && <AlreadyReported chainageM={chainageM} direction={direction} />}
    </Card>
  );
}
