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
import { chooseDirection } from '@/core/drafting/editDraft';
import { useDraft } from '@/stores/draft';
import { selectPositionStatus, usePosition } from '@/stores/position';
import { useTheme } from '@/theme';
import { AlreadyReported } from './AlreadyReported';
import { LastKnownPlace } from './LastKnownPlace';
import { PlaceCorrection } from './PlaceCorrection';
import { useAsksDirection, useDraftPlace } from './useDraftPlace';
import { useFault } from './useFault';

export function PlaceCard(): ReactElement {
  const format = useFormat();
  const { t } = format;
  const { isLargeText } = useTheme();
  const road = useRoad();
  const place = useDraftPlace();
  const { point, chainageM, direction, standing } = place;
  const status = usePosition((state) => (point ? 'located' : selectPositionStatus(state)));
  const isByHand = useDraft((state) => state.draft?.placedBy === 'hand');
  const asksDirection = useAsksDirection();
  const [isCorrecting, setIsCorrecting] = useState(false);
  // Once GPS has failed the controls stay, or they would vanish at the first digit of a km marker.
  if (!point && status !== 'searching' && !isCorrecting) setIsCorrecting(true);

  let words = status === 'located' ? t('report.fault.place') : t(`road.position.${status}`);
  let advice = status === 'searching' ? undefined : t('report.place.giveMarker');
  if (standing === 'off' && isByHand) {
    words = t('report.place.pinOffRoad');
    advice = t('report.place.pinOffRoadDetail');
  } else if (standing) {
    words = placeSentence(road, { ...place, standing }, format);
    advice = standing === 'off' ? t('report.place.offRoadDetail') : undefined;
  }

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
          {!!advice && (
            <Text variant="label" color="secondary">
              {advice}
            </Text>
          )}
        </Stack>
      </Inline>
      {!point && (status === 'noFix' || status === 'coarse') && <LastKnownPlace />}
      <AllowLocationButton status={status} />
      <FieldError message={useFault('place')} />
      {isCorrecting && <PlaceCorrection {...place} />}
      {standing !== 'off' && !asksDirection && (
        <Stack gap="xs">
          <Text variant="label" isMedium aria-hidden>
            {t('report.place.direction')}
          </Text>
          <DirectionSegments value={direction} onChange={chooseDirection} testIDPrefix="report" />
        </Stack>
      )}
      {!isCorrecting && (
        <Button
          kind="link"
          icon="create-outline"
          label={t(point ? 'report.place.correct' : 'report.place.enter')}
          onPress={() => setIsCorrecting(true)}
          testID="report-place-correct"
        />
      )}
      {chainageM !== undefined && <AlreadyReported chainageM={chainageM} direction={direction} />}
    </Card>
  );
}
