import { useEffect, useState, type ReactElement } from 'react';
import { Figure } from '@/components/ui/Figure';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { speedLimitAt } from '@/domain/road/segments';
import { isOnCarriageway, LONGEST_FIX_GAP_MS, usableSpeedKmh } from '@/domain/speed/speedRule';
import { useFormat } from '@/hooks/useFormat';
import { selectPositionStatus, selectUsableReading, usePosition, type Reading } from '@/stores/position';
import { useReference } from '@/stores/reference';
import { useSettings } from '@/stores/settings';
import type { ColorName } from '@/theme';

interface Verdict {
  words: string;
  icon: IconName;
  color: ColorName;
}

/** A speed goes out of date much sooner than a place does. */
function useIsRecent(reading: Reading | undefined): boolean {
  const [lapsed, setLapsed] = useState<Reading>();
  useEffect(() => {
    if (!reading) return undefined;
    const timer = setTimeout(() => setLapsed(reading), reading.takenAt + LONGEST_FIX_GAP_MS - Date.now());
    return () => clearTimeout(timer);
  }, [reading]);
  return reading !== lapsed;
}

export function SpeedReadout(): ReactElement {
  const { t, speed } = useFormat();
  const status = usePosition(selectPositionStatus);
  const reading = usePosition(selectUsableReading);
  const segments = useReference((state) => state.reference?.segments);
  const { vehicleClass, speedAlertsOn } = useSettings();
  const isRecent = useIsRecent(reading);

  const speedKmh = reading && isRecent ? usableSpeedKmh(reading.fix) : undefined;
  const snap = isOnCarriageway(reading?.snap) ? reading.snap : undefined;
  const limitKmh = snap && speedLimitAt(segments ?? [], snap.chainageM, vehicleClass);

  const cannotJudge = (why: string): Verdict => ({
    words: t('alerts.cannotJudge', { why }),
    icon: 'help-circle-outline',
    color: 'warning',
  });
  function verdict(): Verdict {
    if (!speedAlertsOn) return { words: t('alerts.isOff'), icon: 'volume-mute-outline', color: 'secondary' };
    if (status !== 'onRoad') return cannotJudge(t(`road.position.${status}`));
    if (!snap) return cannotJudge(t('road.position.offRoad'));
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
          value={speedKmh === undefined ? undefined : speed(speedKmh)}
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
        {t('alerts.classUsed', { vehicle: t(`road.vehicle.${vehicleClass}`) })}
      </Text>
    </>
  );
}
