import type { App } from './App';

/**
 * Keeps the next request that matches waiting for its reply. The backend acts on it at once, so the reply
 * is out of date by the time that it is released.
 */
export async function holdNextReply({ page }: App, url: string | RegExp) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  let onHeld;
  const held = new Promise((resolve) => (onHeld = resolve));
  // Not `times: 1`: when a page's last route runs out, Playwright lets held requests go.
  let isUsed = false;
  await page.route(url, async (route) => {
    if (isUsed) return route.fallback();
    isUsed = true;
    const response = await route.fetch();
    onHeld();
    await released;
    await route.fulfill({ response });
  });
  return { held, release };
}
