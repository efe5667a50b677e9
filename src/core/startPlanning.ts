import { i18n } from '@/i18n';
import type { Stop } from '@/lib/async';
import { becomeSoleCopy } from '@/services/device/soleCopy';
import { giveUpStorage } from '@/services/device/storage';
import { followConnection } from '@/stores/connection';
import { loadReference } from '@/stores/reference';
import { loadSettings, selectLanguage, useSettings } from '@/stores/settings';
import { loadTrips } from '@/stores/trips';
import { startOnce, stopCore, useCorePhase, type Run } from './lifetime';
import { followFrontForGps } from './position/gpsDemand';
import { startReferenceRefresh } from './road/referenceRefresh';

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

async function inOrder(run: Run): Promise<void> {
  await run(followLanguage);
  await run(followConnection);
  await run(() => becomeSoleCopy(giveWay));
  await run(() => Promise.all([loadSettings(), loadTrips(), loadReference()]));
  await run(() => useCorePhase.setState('planning'));
  await run(followFrontForGps);
  await run(startReferenceRefresh);
}

/** The first steps of `startCore`, which are all that Plan and SOS need, and all that a browser downloads first. */
export const startPlanning = (): Promise<void> => startOnce(inOrder);
