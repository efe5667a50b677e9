import { useEffect, useState, type ReactElement } from 'react';
import { Figure } from '@/components/ui/Figure';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { speedLimitAt } from '@/domain/road/segments';
import { isOnCarriageway, LONGEST_FIX_GAP_MS, usableSpeedKmh } from '@/domain/speed/speedRule';
import { useFormat } from '@/hooks/useFormat';
import { selectPositionStatus, selectUsableReading, usePosition, type Reading } from '@/stores/position';
import { useReference } from '@/stores/reference';
import { useSettings } from '@/stores/settings';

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

  function verdict(): { words: string; isProblem?: boolean } {
    if (!speedAlertsOn) return { words: t('alerts.isOff') };
    if (status !== 'onRoad')
      return { words: t('alerts.cannotJudge', { why: t(`road.position.${status}`) }), isProblem: true };
    if (!snap)
      return { words: t('alerts.cannotJudge', { why: t('road.position.offRoad') }), isProblem: true };
    if (speedKmh === undefined)
      return { words: t('alerts.cannotJudge', { why: t('alerts.poorGps') }), isProblem: true };
    if (limitKmh === undefined)
      return { words: t('alerts.cannotJudge', { why: t('alerts.noLimit') }), isProblem: true };
    return speedKmh > limitKmh ? { words: t('alerts.over'), isProblem: true } : { words: t('alerts.within') };
  }
  const { words, isProblem } = verdict();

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
      <Text variant="label" color={isProblem ? 'warning' : 'secondary'} isMedium testID="alerts-verdict">
        {words}
      </Text>
      <Text variant="label" color="secondary">
        {t('alerts.classUsed', { vehicle: t(`road.vehicle.${vehicleClass}`) })}
      </Text>
    </>
  );
}
