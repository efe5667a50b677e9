import AxeBuilder from '@axe-core/playwright';
import { LOOKS, wear } from './support/looks';
import { expect, test } from './support/test';
import { tour } from './support/tour';

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Text that runs out of its own box or off the screen, and buttons too small for a thumb. */
function layoutFaults(page) {
  return page.evaluate(() => {
    const scrollsSideways = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (each) => each.checkVisibility() && !each.closest('[aria-hidden=true]'),
      );
    const clipped = shown('[dir=auto]').filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const isOffScreen = (left < 0 || right > innerWidth + 0.5) && !scrollsSideways(text);
      const isOneLinePreview = getComputedStyle(text).textOverflow === 'ellipsis';
      return (
        isOffScreen ||
        (text.scrollWidth > text.clientWidth + 1 && !isOneLinePreview && !text.matches('input, textarea'))
      );
    });
    const small = shown('[role=button], [role=radio], [role=checkbox], [role=tab]').filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return Math.min(width, height) < 47.5;
    });
    return [...clipped, ...small].map((each) => each.getAttribute('aria-label') ?? each.textContent);
  });
}

test('axe finds no serious fault on the operator’s page', async ({ page, standIn }) => {
  await standIn.addIncident({ description: 'Flat tyre' });
  await page.goto(standIn.operatorUrl);
  await expect(page.getByTestId('operator-incident')).toHaveCount(1);
  expect(await seriousFaults(page)).toEqual([]);
});

test('icons leave a gap until their font arrives, and nothing moves when it does', async ({ app, page }) => {
  const font = new Promise((resolve) => page.route(/Ionicons/, resolve));
  await app.open();
  await expect(app.id('tab-plan')).toHaveText('Plan');
  await page.evaluate(() => document.fonts.load('1em Inter_500Medium'));
  const label = app.id('tab-plan').getByText('Plan');
  const before = await label.boundingBox();

  await (await font).continue();
  await expect(app.id('tab-plan')).toHaveText(/^\p{Co}Plan$/u);
  expect(await label.boundingBox()).toEqual(before);
});

const CHECKS = {
  'english-day': ['axe finds no serious fault by day', seriousFaults],
  'hindi-night': ['axe finds no serious fault in Hindi by night', seriousFaults],
  'english-large-text': ['nothing is clipped in English at 200% text', layoutFaults],
  'hindi-large-text': ['nothing is clipped in Hindi at 200% text, 320 wide', layoutFaults],
};

for (const look of LOOKS.filter(({ name }) => name in CHECKS)) {
  const [title, faultsOn] = CHECKS[look.name];
  test.describe(look.name, () => {
    test.use(look.context);

    test(title, async ({ app, page }) => {
      test.slow();
      await wear(page, look);
      await tour(app, async (screen) => {
        expect.soft(await faultsOn(page), screen).toEqual([]);
        await expect(app.id('sos-open')).toBeInViewport({ ratio: 1 });
        await app.id('sos-open').click({ trial: true });
      });
    });
  });
}
