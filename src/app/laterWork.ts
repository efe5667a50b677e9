import { stopAll, succeeds, type Stop } from '@/lib/async';
import { navigationRef } from '@/navigation/navigationRef';
import { pickedBeforeKill } from '@/services/device/gallery';
import { onNotificationTap } from '@/services/device/notifications';
import { addPhotos } from '@/core/drafting/draftPhotos';
import { placeDraftByGps } from '@/core/drafting/editDraft';
import { finishErasing } from '@/core/erase/eraseLocalData';
import { startQueryPersistence } from '@/core/following/persistence';
import { startFollowingReports, startRefreshOnReturn } from '@/core/following/refresh';
import { openOutbox } from '@/core/outbox/openOutbox';
import { startStatusNotifications } from '@/core/following/statusNotifications';
import { startSpeedAlerts } from '@/core/speed/speedSwitch';
import { loadRestOfRoad } from '@/stores/reference';

export { laterParts } from '@/navigation/laterParts';

/** Starts the long-running work. The other screens open only after this, so they never see half-loaded stores. */
export async function startLaterWork(): Promise<Stop> {
  void loadRestOfRoad();
  await finishErasing();
  const stops = await Promise.all([openOutbox(), startQueryPersistence(), startSpeedAlerts()]);
  void succeeds(pickedBeforeKill().then(addPhotos));
  return stopAll(
    ...stops,
    placeDraftByGps(),
    startStatusNotifications(),
    startFollowingReports(),
    startRefreshOnReturn(),
    onNotificationTap((reportKey) => navigationRef.navigate('Incident', { reportKey })),
  );
}
