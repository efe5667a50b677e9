import { pointAtKm } from '../../testing/roads';
import { countGpsWatches } from '../support/gps';
import { expect, test } from '../support/test';

test('"From where I am" follows the trip, and uses GPS only while it is chosen', async ({ app, page }) => {
  const watches = await countGpsWatches(page);
  await app.fixAt(84);
  await app.open();
  await app.plan();
  await expect(app.id('plan-live')).toBeVisible();
  expect(await watches()).toBe(0);

  await app.tap('plan-live');
  await expect(app.id(/^live-(distance|time|toll)$/)).toHaveText(['49.9 km', '38 min', '₹175']);
  await expect(app.id('live-next-plaza')).toHaveText(/Gananguru.*In 31.6 km.*₹175/);
  const dotTop = () => app.id('strip-you').evaluate((dot) => dot.offsetTop);
  const before = await dotTop();

  await app.drivingAt(120);
  await expect(app.id('live-toll')).toHaveText('₹0');
  await expect(app.id('live-place')).toHaveText('km 120.0, towards Mysuru, 16.2 km after Mandya West');
  expect(await dotTop()).toBeGreaterThan(before);

  await app.fixAt({ ...pointAtKm(120), lat: 13.5 });
  await expect(app.text('You appear to be off the expressway')).toBeVisible();
  await expect(app.id('strip-you')).toHaveCount(0);

  await app.tap('plan-live');
  await expect.poll(watches).toBe(0);
});

test('the demo offers a position on the road to a visitor who is not on it', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open();
  expect((await app.id('plan-entry').boundingBox()).width).toBeLessThan(430);
  await app.tap('try-position', 'try-position-start', 'sos-open');
  await expect(app.id('sos-place')).toContainText(/km 7\d\.\d, towards Mysuru/);
});
