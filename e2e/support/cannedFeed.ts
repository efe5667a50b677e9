import { pointAtKm } from '../../testing/roads';
import type { App } from './App';

export const FEED_URL = /\/api\/incidents\?since=/;

/** A public record, for what the stand-in would never serve: other dates, and faulty fields. */
export function cannedIncident(id: string, fields = {}) {
  const { chainageKm = 60, createdAt = new Date().toISOString() } = fields;
  return {
    id,
    ref: `EX-${id}`,
    type: 'BREAKDOWN',
    ...pointAtKm(chainageKm),
    chainageKm,
    direction: 'UP',
    status: 'SUBMITTED',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

/** Serves these as the public list, and each by its id. The list may be changed later. */
export async function serveFeed({ page }: App, incidents) {
  await page.route(FEED_URL, (route) => route.fulfill({ json: incidents }));
  await page.route('**/api/incidents/*', (route) => {
    const json = incidents.find(({ id }) => route.request().url().endsWith(`/${id}`));
    return json ? route.fulfill({ json }) : route.fallback();
  });
}

export async function openAllIncidents(app: App) {
  await app.open();
  await app.tap('tab-history', 'history-all');
}
