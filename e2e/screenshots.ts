import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { App } from './support/App';
import { LOOKS, wear, type Look } from './support/looks';
import { tour } from './support/tour';
import { currentWebBuild } from '../cli/webBuild/webBuild';
import { chromiumLaunchOptions } from '../testing/chromium';
import { startStandIn } from '../testing/standIn';

const README_PICTURES = ['plan', 'drive', 'report', 'incident'];
const SHEET_SLIDE_MS = 400;
/** Tall enough to show a scrolling screen whole. */
const UNROLLED_HEIGHT = 2200;

async function photograph(look: Look, save: (name: string, app: App) => Promise<void>): Promise<void> {
  const standIn = await startStandIn({ webRoot: currentWebBuild() });
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    const app = new App(await browser.newPage({ ...look.context, deviceScaleFactor: 1.5 }), standIn);
    await wear(app.page, look);
    await tour(app, async (name) => {
      await app.page.waitForTimeout(SHEET_SLIDE_MS);
      await app.page.evaluate(() => document.querySelectorAll('div').forEach((each) => (each.scrollTop = 0)));
      await save(name, app);
    });
  } finally {
    await browser.close();
    await standIn.stop();
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { into: { type: 'string' }, unrolled: { type: 'boolean' } },
  });
  const { into } = values;
  if (!into) {
    mkdirSync('docs/pictures', { recursive: true });
    return photograph(LOOKS[0]!, async (name, { page }) => {
      if (!README_PICTURES.includes(name)) return;
      await sharp(await page.screenshot())
        .png({ palette: true })
        .toFile(`docs/pictures/${name}.png`);
    });
  }
  for (const look of LOOKS.filter(({ name }) => positionals.length === 0 || positionals.includes(name))) {
    const viewport = values.unrolled
      ? { ...look.context.viewport, height: UNROLLED_HEIGHT }
      : look.context.viewport;
    await photograph({ ...look, context: { ...look.context, viewport } }, async (name, { page }) => {
      await page.screenshot({ path: join(into, look.name, `${name}.png`) });
    });
  }
}

void main();
