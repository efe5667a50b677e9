import { stopAll, succeeds, type Stop } from '@/lib/async';
import { useLaterParts } from '@/navigation/LaterScreen';
import { followFrontForGps } from '@/core/position/gpsDemand';
import { startReferenceRefresh } from '@/core/road/referenceRefresh';
import { followConnection, onReconnect } from '@/stores/connection';
import { loadFonts, loadLaterFonts } from '@/theme/typeface';
import { loadBasics } from './loadBasics';

/** SOS never waits for storage longer than this. */
const STORAGE_PATIENCE_MS = 500;

const PAINT_PATIENCE_MS = 500;

/** With a time limit, since a page in a hidden tab paints nothing and must still send its queue. */
const nextPaint = (): Promise<void> =>
  new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, PAINT_PATIENCE_MS);
  });

/**
 * Start-up, in order: stored basics and fonts; then `show`, which is given what to call once the first screen
 * is up; then everything else. There is one import() for all of that, because Metro moves whatever two lazy
 * bundles share into the first download.
 */
export function launch(show: (onFirstScreen: () => void) => void): Stop {
  const stops = [followConnection(), onReconnect(() => useLaterParts.getState().retry?.())];
  let isStopped = false;
  const keep = (stop: Stop): unknown => (isStopped ? stop() : stops.push(stop));
  const basics = loadBasics();

  async function startTheRest(): Promise<void> {
    useLaterParts.setState({ retry: undefined });
    try {
      const { laterParts, startLaterWork } = await import('./laterWork');
      await basics;
      keep(await startLaterWork());
      useLaterParts.setState({ parts: laterParts });
    } catch {
      useLaterParts.setState({ retry: startTheRest });
    }
  }

  const patience = new Promise((resolve) => {
    const timer = setTimeout(resolve, STORAGE_PATIENCE_MS);
    keep(() => clearTimeout(timer));
  });
  void basics.then(() => keep(startReferenceRefresh()));
  void Promise.all([succeeds(loadFonts()), Promise.race([basics, patience])]).then(() =>
    show(async () => {
      await nextPaint();
      loadLaterFonts();
      keep(followFrontForGps());
      await startTheRest();
    }),
  );

  return () => {
    isStopped = true;
    stopAll(...stops)();
  };
}
