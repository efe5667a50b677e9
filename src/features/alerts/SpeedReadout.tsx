import { type ReactElement } from 'react';
import { Figure } from '@/components/ui/Figure';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { limitFor } from '@/core/speed/speedLimit';
import { usableSpeedKmh } from '@/domain/speed/speedRule';
import { useFormat } from '@/hooks/useFormat';
import { useDrive } from '@/stores/drive';
import { selectHere, selectPositionStatus, usePosition } from '@/stores/position';
import { useReference } from '@/stores/reference';
import { useSettings } from '@/stores/settings';
import { useTrips } from '@/stores/trips';
import type { ColorName } from '@/theme';

interface Verdict {
  words: string;
  icon: IconName;
  color: ColorName;
}

export function SpeedReadout(): ReactElement {
  const { t, speed, speedBeside } = useFormat();
  const status = usePosition(selectPositionStatus);
  const here = usePosition(selectHere);
  const { speedAlertsOn } = useSettings();
  const isDriving = useDrive(({ drive }) => drive !== undefined);
  // The limit follows these two as well.
  useTrips((state) => state.last.vehicleClass);
  useReference((state) => state.reference?.segments);

  const speedKmh = here && usableSpeedKmh(here);
  const { limitKmh, vehicleClass } = limitFor(here);

  const cannotJudge = (why: string): Verdict => ({
    words: t('alerts.cannotJudge', { why }),
    icon: 'help-circle-outline',
    color: 'warning',
  });
  function verdict(): Verdict {
    if (!speedAlertsOn) return { words: t('alerts.isOff'), icon: 'volume-mute-outline', color: 'secondary' };
    if (status !== 'located') return cannotJudge(t(`road.position.${status}`));
    if (here?.standing !== 'on')
      return cannotJudge(t(here?.standing === 'unsure' ? 'road.position.unsure' : 'road.position.offRoad'));
    if (speedKmh === undefined) return cannotJudge(t('alerts.poorGps'));
    if (limitKmh === undefined) return cannotJudge(t('alerts.noLimit'));
    return speedKmh > limitKmh
      ? { words: t('alerts.over'), icon: 'warning', color: 'danger' }
      : { words: t('alerts.within'), icon: 'checkmark-circle-outline', color: 'success' };
  }
  const { words, icon, color } = verdict();

  return (
    <>
      <Stack gap="sm">
        <Figure
          label={t('alerts.speed')}
          value={speedKmh === undefined ? undefined : speedBeside(speedKmh, limitKmh)}
          isLarge
          testID="alerts-speed"
        />
        <Figure
          label={t('alerts.limit')}
          value={limitKmh === undefined ? undefined : speed(limitKmh)}
          testID="alerts-limit"
        />
      </Stack>
      <Inline>
        <Icon name={icon} color={color} size="large" />
        <Text color={color} isMedium fills testID="alerts-verdict">
          {words}
        </Text>
      </Inline>
      <Text variant="label" color="secondary">
        {t(isDriving ? 'alerts.classOfDrive' : 'alerts.classUsed', {
          vehicle: t(`road.vehicle.${vehicleClass}`),
        })}
      </Text>
    </>
  );
}
