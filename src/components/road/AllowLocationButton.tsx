import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { switchOnGps } from '@/services/device/gps';
import { openPhoneSettings } from '@/services/device/phoneSettings';
import { askForLocation } from '@/core/position/gpsDemand';
import type { PositionStatus } from '@/stores/position';
import { Button } from '../ui/Button';

const MENDABLE: PositionStatus[] = ['unasked', 'denied', 'coarse', 'switchedOff'];

/** Asks where the phone still prompts, and otherwise opens its settings. */
async function mend(status: PositionStatus): Promise<void> {
  if (status === 'switchedOff') await switchOnGps();
  const isGranted = await askForLocation();
  if (status === 'coarse' || (status === 'denied' && !isGranted)) openPhoneSettings?.();
}

/** Shown only when the lack of a position is something that the user can mend. */
export function AllowLocationButton({ status }: { status: PositionStatus }): ReactElement | null {
  const { t } = useFormat();
  if (!MENDABLE.includes(status)) return null;
  const label = t(status === 'switchedOff' ? 'road.switchOnLocation' : 'road.allowLocation');
  return (
    <Button
      kind="raised"
      icon="locate-outline"
      label={label}
      onPress={() => mend(status)}
      testID="allow-location"
    />
  );
}
