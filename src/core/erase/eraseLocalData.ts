import * as v from 'valibot';
import { succeeds } from '@/lib/async';
import { clearImageCaches } from '@/services/device/imageCaches';
import { clearNotifications } from '@/services/device/notifications';
import { erasePhotos } from '@/services/device/photoFiles';
import { removeStored, storedFormat } from '@/services/device/storage';
import { sweepUploads } from '@/services/device/upload';
import { eraseDraft } from '@/stores/draft';
import { eraseDrive } from '@/stores/drive';
import { eraseInstallId } from '@/stores/installId';
import { eraseMyReports } from '@/stores/myReports';
import { changeSettings } from '@/stores/settings';
import { eraseTrips } from '@/stores/trips';
import { eraseTyped } from '@/stores/typed';
import { eraseQueries } from '../following/persistence';
import { eraseGpsLease } from '../position/behindOtherApps';
import { forgetReadings } from '../position/readings';

const UNDER_WAY = 'erasing';
const marker = storedFormat(1, v.literal(true));

/**
 * Tells whether everything went. Rates and preferences stay. With the reports out of their store the sender
 * breaks off, and a late reply finds nothing to write to.
 */
export async function eraseLocalData(): Promise<boolean> {
  // Storage that is too full for the marker can still be emptied.
  await succeeds(marker.write(UNDER_WAY, true));
  forgetReadings();
  const switchingOff = changeSettings({ speedAlertsOn: false });
  const steps = [
    eraseDrive(),
    eraseMyReports(),
    eraseTyped(),
    eraseDraft(),
    eraseQueries(),
    eraseInstallId(),
    eraseTrips(),
    eraseGpsLease(),
    erasePhotos(),
    sweepUploads(),
    clearImageCaches(),
    clearNotifications(),
  ];
  const isComplete = (await Promise.all([switchingOff, ...steps.map(succeeds)])).every(Boolean);
  // The marker goes even after a failure, which the user is told of: left, it would erase their next report.
  return (await succeeds(removeStored([UNDER_WAY]))) && isComplete;
}

/** Finishes an erase that a kill cut short. Run it before anything is loaded or sent. */
export async function finishErasing(): Promise<void> {
  if ((await marker.read(UNDER_WAY)).state === 'found') await eraseLocalData();
}
