import type { Whereabouts } from '@/domain/position/whereabouts';
import { lowestLimit, type SpeedLimit } from '@/domain/speed/speedRule';
import { currentDrive } from '@/stores/drive';
import { useReference } from '@/stores/reference';
import { useSettings } from '@/stores/settings';
import { useTrips } from '@/stores/trips';

/** The limit of the drive's class; with no drive, that of Plan's class or of the one in Settings, whichever is lower. */
export function limitFor(here: Whereabouts | undefined): SpeedLimit {
  const { vehicleClass } = useSettings.getState();
  const planned = useTrips.getState().last.vehicleClass ?? vehicleClass;
  const drive = currentDrive();
  const classes = drive ? [drive.vehicleClass] : [planned, vehicleClass];
  return lowestLimit(useReference.getState().reference?.segments ?? [], here, classes);
}
