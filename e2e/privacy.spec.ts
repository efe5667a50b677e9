import { expect, test } from './support/test';
import { tour } from './support/tour';

test('the whole app contacts only the backend, and sends the install ID only about own reports', async ({
  app,
  context,
  standIn,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  await tour(app, async (screen) => {
    if (screen !== 'history-all') return;
    await app.id('incident-row').filter({ hasText: 'Animal' }).click();
    await expect(app.id('incident-description')).toBeVisible();
    await app.tap('back');
  });

  const sent = requests.filter((request) => !/^(blob|data):/.test(request.url()));
  expect(new Set(sent.map((request) => new URL(request.url()).origin))).toEqual(new Set([standIn.url]));
  expect(await context.cookies()).toEqual([]);

  const [own, ...others] = await standIn.incidents();
  const callOf = (request) =>
    `${request.method()} ${new URL(request.url()).pathname.replace(/\d$/, (n) => (request.method() === 'PUT' ? 'n' : n))}`;
  const withId = sent.filter((request) =>
    JSON.stringify([request.url(), request.headers()]).includes(own.installId),
  );
  expect(new Set(withId.map(callOf))).toEqual(
    new Set([
      'POST /api/incidents',
      `PUT /api/incidents/${own.id}/photos/n`,
      `POST /api/incidents/${own.id}/messages`,
      `GET /api/incidents/${own.id}`,
    ]),
  );
  expect(sent.map(callOf)).toContain(`GET /api/incidents/${others.at(-1).id}`);
});
