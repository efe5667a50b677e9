import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import type { Trip } from '@/domain/road/trip';
import { useFormat } from '@/hooks/useFormat';
import { useRouteChoice } from '@/hooks/usePlannedTrip';
import { useDrive } from '@/stores/drive';

export type OnDrive = (trip: Trip) => Promise<void>;

/** Starts a drive to the trip's exit if it has one, or goes back to the drive that is running. */
export function StartDrive({
  trip,
  onDrive,
  ...look
}: { trip: Trip; onDrive: OnDrive } & Pick<ButtonProps, 'kind' | 'testID'>): ReactElement {
  const { t } = useFormat();
  const isRunning = useDrive(({ drive }) => drive !== undefined);
  const hasExit = useRouteChoice(trip).state !== 'samePoint' && trip.exitId !== undefined;
  const open = (): Promise<void> => onDrive(hasExit ? trip : { vehicleClass: trip.vehicleClass });
  const label = t(isRunning ? 'drive.resume' : hasExit ? 'drive.start' : 'drive.startWithoutExit');
  return <Button icon="navigate" label={label} onPress={open} {...look} />;
}
