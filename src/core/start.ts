import { create } from 'zustand';
import { i18n } from '@/i18n';
import { orElse, stopAll, type Stop } from '@/lib/async';
import { forgetClockError } from '@/services/clock';
import { pickedBeforeKill } from '@/services/device/gallery';
import { becomeSoleCopy } from '@/services/device/soleCopy';
import { giveUpStorage } from '@/services/device/storage';
import { followConnection } from '@/stores/connection';
import { loadReference, loadRestOfRoad } from '@/stores/reference';
import { loadSettings, selectLanguage, useSettings } from '@/stores/settings';
import { loadTrips } from '@/stores/trips';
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
import { openOutbox } from './outbox/openOutbox';
import { settleGpsBehind, startGpsBehind } from './position/behindOtherApps';
import { followFrontForGps } from './position/gpsDemand';
import { startReferenceRefresh } from './road/referenceRefresh';
import { startSpeedAlerts } from './speed/speedSwitch';

/**
 * - `planning`: what Plan and SOS need is loaded
 * - `replaced`: a newer browser tab has taken over
 */
export const useCorePhase = create<'loading' | 'planning' | 'running' | 'replaced'>(() => 'loading');

let core: { started: Promise<void>; stops: Stop[] } | undefined;

function followLanguage(): Stop {
  function follow(): void {
    const language = selectLanguage(useSettings.getState());
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }
  follow();
  return useSettings.subscribe(follow);
}

function giveWay(): void {
  giveUpStorage();
  stopCore();
  useCorePhase.setState('replaced');
}

/** Starts one part, and keeps what it gives for stopping it. */
type Run = (start: () => unknown) => Promise<void>;

async function startInOrder(run: Run): Promise<void> {
  await run(followLanguage);
  await run(followConnection);
  await run(() => becomeSoleCopy(giveWay));
  await run(() => Promise.all([loadSettings(), loadTrips(), loadReference()]));
  await run(() => useCorePhase.setState('planning'));
  await run(followFrontForGps);
  await run(startReferenceRefresh);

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
  await run(() => useCorePhase.setState('running'));
}

/** Starts all that runs with no screen, once, whether a screen or a background task asks first. */
export function startCore(): Promise<void> {
  if (core) return core.started;
  const stops: Stop[] = [];
  const isStopped = (): boolean => core?.stops !== stops;
  const run: Run = async (start) => {
    if (isStopped()) return;
    // One part that fails to start must not keep a report from going.
    const stop = await orElse(Promise.resolve().then(start), undefined);
    if (typeof stop !== 'function') return;
    if (isStopped()) stop();
    else stops.push(stop as Stop);
  };
  core = { stops, started: Promise.resolve(run).then(startInOrder) };
  return core.started;
}

export function stopCore(): void {
  const stops = core?.stops.splice(0) ?? [];
  core = undefined;
  stopAll(...stops.reverse(), forgetClockError)();
  useCorePhase.setState('loading');
}
