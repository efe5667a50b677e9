import { cannedIncident, serveFeed } from '../support/cannedFeed';
import { openForm, receivedReport, submitReport } from '../support/reportSteps';
import { expect, test } from '../support/test';

const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();

test('Plan shows the open incidents on the journey and its side, and keeps its time', async ({ app }) => {
  await serveFeed(app, [
    cannedIncident('ahead', { type: 'ACCIDENT', createdAt: minutesAgo(20) }),
    cannedIncident('cleared', { type: 'FIRE', status: 'RESOLVED' }),
    cannedIncident('across', { type: 'ANIMAL', direction: 'DOWN' }),
  ]);
  await app.open();
  await app.plan();
  await expect(app.id('plan-incident')).toHaveText([/Accident · 2\d min ago.*km 60\.0, towards Mysuru/]);
  await expect(app.id('strip-stop').filter({ hasText: /Accident|Fire|Animal/ })).toContainText(['Accident']);
  await expect(app.id('plan-time')).toHaveText('89 min');
  await app.tap('plan-incident');
  await expect(app.id('incident-ref')).toHaveText('EX-ahead');

  await app.tap('back', 'plan-swap');
  await expect(app.id('plan-incident')).toHaveText([/Animal/]);
  await app.choose('plan-exit', 'maddur');
  await expect(app.id('plan-incident')).toHaveCount(0);
});

test('"Already reported" links to an open incident within 1 km and 2 h, and never blocks Submit', async ({
  app,
}) => {
  await serveFeed(app, [
    cannedIncident('far', { chainageKm: 85.2 }),
    cannedIncident('closed', { chainageKm: 84, status: 'RESOLVED' }),
    cannedIncident('stale', { chainageKm: 84, direction: 'DOWN', createdAt: minutesAgo(125) }),
    cannedIncident('same', { chainageKm: 84.9, type: 'ACCIDENT', createdAt: minutesAgo(110) }),
  ]);
  await openForm(app);
  await app.tap('report-towards-UP');
  await expect(app.text('Already reported')).toBeVisible();
  await app.tap('report-towards-DOWN');
  await expect(app.text('Already reported')).toBeHidden();

  await app.tap('report-towards-UP', 'report-already');
  await expect(app.id('incident-ref')).toHaveText('EX-same');
  await app.tap('back');
  await submitReport(app, 'ACCIDENT');
  expect((await receivedReport(app)).direction).toBe('UP');
});
