import type { Page } from '@playwright/test';
import { pointAtKm } from '../../testing/roads';

/** Gives a function that tells how many GPS watches the page has open. Call it before `open`. */
export async function countGpsWatches(page: Page) {
  await page.addInitScript(() => {
    const { geolocation } = navigator;
    const { watchPosition, clearWatch } = Geolocation.prototype;
    window.openWatches = 0;
    geolocation.watchPosition = (...args) => (window.openWatches++, watchPosition.apply(geolocation, args));
    geolocation.clearWatch = (id) => (window.openWatches--, clearWatch.call(geolocation, id));
  });
  return () => page.evaluate(() => window.openWatches);
}

/** Puts a receiver in the page that gives a fix when told to, stamped by the page's own clock. Call it before `open`. */
export async function installReceiver(page: Page) {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(() => {
    const watchers = new Map();
    let nextId = 0;
    Object.assign(navigator.geolocation, {
      watchPosition: (onFix) => (watchers.set(++nextId, onFix), nextId),
      clearWatch: (id) => watchers.delete(id),
      getCurrentPosition: () => undefined,
    });
    window.giveFix = (coords) => watchers.forEach((onFix) => onFix({ coords, timestamp: Date.now() }));
  });
}

/** Drives up the shipped road with one fix a second, on a paused `page.clock`. */
export function driver(page: Page, startKm: number) {
  let km = startKm;
  return async (speedKmh: number, seconds: number) => {
    for (let second = 0; second < seconds; second++) {
      await page.clock.fastForward(1000);
      km += speedKmh / 3600;
      const { lat, lng } = pointAtKm(km);
      await page.evaluate((coords) => window.giveFix(coords), {
        latitude: lat,
        longitude: lng,
        accuracy: 5,
        speed: speedKmh / 3.6,
      });
    }
  };
}
