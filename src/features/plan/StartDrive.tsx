import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { askWhatDriveNeeds, startDrive } from '@/core/drive/driving';
import { startCore } from '@/core/start';
import type { Trip } from '@/domain/road/trip';
import { useFormat } from '@/hooks/useFormat';
import { useRouteChoice } from '@/hooks/usePlannedTrip';
import { useDrive } from '@/stores/drive';

/** Starts a drive to the trip's exit if it has one, or goes back to the drive that is running. */
export function StartDrive({
  trip,
  ...look
}: { trip: Trip } & Pick<ButtonProps, 'kind' | 'testID'>): ReactElement {
  const { t } = useFormat();
  const navigation = useNavigation();
  const isRunning = useDrive(({ drive }) => drive !== undefined);
  const hasExit = useRouteChoice(trip).state !== 'samePoint' && trip.exitId !== undefined;

  async function open(): Promise<void> {
    // Plan shows before a drive that outlived the app has been read.
    await startCore();
    startDrive(hasExit ? trip : { vehicleClass: trip.vehicleClass });
    navigation.navigate('Drive');
    if (!isRunning) await askWhatDriveNeeds();
  }
  const label = t(isRunning ? 'drive.resume' : hasExit ? 'drive.start' : 'drive.startWithoutExit');
  return <Button icon="navigate" label={label} onPress={open} {...look} />;
}
