import { stopAll, type Stop } from '@/lib/stops';
import { succeeds } from '@/lib/succeeds';
import { navigationRef } from '@/navigation/navigationRef';
import { pickedBeforeKill } from '@/services/device/gallery';
import { onNotificationTap } from '@/services/device/notifications';
import { addPhotos } from '@/services/sync/drafting/draftPhotos';
import { followFirstFix } from '@/services/sync/drafting/editDraft';
import { finishErasing } from '@/services/sync/eraseLocalData';
import { startQueryPersistence } from '@/services/sync/history/persistence';
import { startFollowingReports, startRefreshOnReturn } from '@/services/sync/history/refresh';
import { openOutbox } from '@/services/sync/outbox/openOutbox';
import { startStatusNotifications } from '@/services/sync/push/statusNotifications';
import { startSpeedAlerts } from '@/services/sync/speed/speedSwitch';

export { laterParts } from '@/navigation/laterParts';

/** Starts the long-running work. The other screens open only after this, so they never see half-loaded stores. */
export async function startLaterWork(): Promise<Stop> {
  await finishErasing();
  const stops = await Promise.all([openOutbox(), startQueryPersistence(), startSpeedAlerts()]);
  void succeeds(pickedBeforeKill().then(addPhotos));
  return stopAll(
    ...stops,
    followFirstFix(),
    startStatusNotifications(),
    startFollowingReports(),
    startRefreshOnReturn(),
    onNotificationTap((reportKey) => navigationRef.navigate('Incident', { reportKey })),
  );
}
