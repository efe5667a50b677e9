import { pickedBeforeKill } from '@/services/device/gallery';
import { loadRestOfRoad } from '@/stores/reference';
import { keepGivingAudioBack } from './audio/audioQueue';
import { startWakeUps } from './background/wakeUps';
import { addPhotos } from './drafting/draftPhotos';
import { placeDraftByGps } from './drafting/editDraft';
import { startDriving } from './drive/driving';
import { finishErasing } from './erase/eraseLocalData';
import { startFollowingReports } from './following/ownReports';
import { startQueryPersistence } from './following/persistence';
import { startQueryClient } from './following/queryClient';
import { startStatusNotifications } from './following/statusNotifications';
import { startOnce, type Run } from './lifetime';
import { openOutbox } from './outbox/openOutbox';
import { settleGpsBehind, startGpsBehind } from './position/behindOtherApps';
import { startSpeedAlerts } from './speed/speedSwitch';
import { startPlanning } from './startPlanning';

async function inOrder(run: Run): Promise<void> {
  await run(startPlanning);

  await run(finishErasing);
  await run(openOutbox);
  await run(startStatusNotifications);
  await run(startWakeUps);
  await run(placeDraftByGps);
  void run(() => pickedBeforeKill().then(addPhotos));
  void run(loadRestOfRoad);

  await run(startQueryClient);
  await run(startQueryPersistence);
  await run(startFollowingReports);
  await run(startGpsBehind);
  await run(keepGivingAudioBack);
  await run(startSpeedAlerts);
  await run(startDriving);
  await run(settleGpsBehind);
}

/** Starts all that runs with no screen, once, whether a screen or a background task asks first. */
export const startCore = (): Promise<void> => startOnce(inOrder);
