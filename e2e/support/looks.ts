import type { Page } from '@playwright/test';

export interface Look {
  name: string;
  context: { viewport: { width: number; height: number }; locale: string; colorScheme: 'light' | 'dark' };
  textScale: number;
}

function look(
  name: string,
  width: number,
  height: number,
  locale: string,
  colorScheme: 'light' | 'dark',
  textScale = 1,
): Look {
  return { name, context: { viewport: { width, height }, locale, colorScheme }, textScale };
}

/** Between them: both sizes, day and night, both languages, and 200% text in each. */
export const LOOKS = [
  look('english-day', 390, 844, 'en-IN', 'light'),
  look('english-night-small', 360, 640, 'en-IN', 'dark'),
  look('hindi-day-small', 360, 640, 'hi-IN', 'light'),
  look('hindi-night', 390, 844, 'hi-IN', 'dark'),
  look('english-large-text', 360, 640, 'en-IN', 'dark', 2),
  look('hindi-large-text', 320, 640, 'hi-IN', 'light', 2),
];

/** Sets the browser's own text size, as its settings do. */
export async function wear(page: Page, { textScale }: Look): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
}
