import { SERVER_STATUSES } from '../../../contract/incidents';
import { startStandIn } from '../../../testing/standIn';
import { getBytes, getJson, jpeg } from './asPhone';

let standIn;
beforeAll(async () => (standIn = await startStandIn()));
afterEach(() => standIn.setFaults({ bare: false }));
afterAll(() => standIn.stop());

const read = (id) => getJson(standIn, `/incidents/${id}`);
const pageText = async (url = standIn.operatorUrl) => (await fetch(url)).text();
const cardsOf = (page) => page.match(/<article[^]*?<\/article>/g);
const cardOf = (page, { ref }) => cardsOf(page).find((card) => card.includes(ref));
const urlIn = (markup, pattern) => standIn.url + markup.match(pattern)[1].replaceAll('&amp;', '&');
const submitFormIn = (markup, fields) =>
  fetch(urlIn(markup, /action="([^"]+)"/), { method: 'POST', body: new URLSearchParams(fields) });

describe('the token', () => {
  it.each([
    ['GET', '/operator'],
    ['GET', '/operator?token='],
    ['GET', '/operator?token=wrong'],
    ['GET', '/operator/api/incidents'],
    ['GET', '/operator/incidents/1/photos/0'],
    ['PUT', '/operator/api/faults'],
    ['POST', '/operator/faults'],
    ['POST', '/operator/incidents/1/status'],
  ])('is needed for %s %s', async (method, path) => {
    expect((await fetch(standIn.url + path, { method })).status).toBe(401);
  });

  it('stays out of caches and Referer', async () => {
    const { headers } = await fetch(standIn.operatorUrl);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });
});

describe('status changes', () => {
  it.each([
    ['SUBMITTED', ['SUBMITTED', 'ACKNOWLEDGED', 'TEAM_DISPATCHED', 'RESOLVED', 'REJECTED']],
    ['ACKNOWLEDGED', ['ACKNOWLEDGED', 'TEAM_DISPATCHED', 'RESOLVED', 'REJECTED']],
    ['TEAM_DISPATCHED', ['TEAM_DISPATCHED', 'RESOLVED', 'REJECTED']],
    ['RESOLVED', []],
    ['REJECTED', []],
  ])('lead from %s only to %j', async (from, allowed) => {
    for (const to of SERVER_STATUSES) {
      const { id } = await standIn.addIncident();
      await standIn.setStatus(id, from, 'First');
      const refusal = await standIn.setStatus(id, to, 'Second').then(
        () => undefined,
        ({ message }) => message,
      );
      const { status, actions } = await read(id);
      expect([status, actions.length, refusal]).toEqual(
        allowed.includes(to) ? [to, 2, undefined] : [from, 1, expect.stringContaining(': 409 ')],
      );
    }
  });

  it('each get a later time than the last, and invent no skipped step', async () => {
    const { id } = await standIn.addIncident();
    await standIn.setStatus(id, 'TEAM_DISPATCHED', 'Crane sent');
    await standIn.setStatus(id, 'TEAM_DISPATCHED', 'Five minutes away');
    const { createdAt, updatedAt, actions } = await read(id);

    expect(actions.map(({ note }) => note)).toEqual(['Crane sent', 'Five minutes away']);
    expect(createdAt < actions[0].at && actions[0].at < actions[1].at).toBe(true);
    expect(updatedAt).toBe(actions[1].at);
  });

  it('are refused when empty, unknown, too long or for no incident', async () => {
    const { id } = await standIn.addIncident();
    await expect(standIn.setStatus(id, 'SUBMITTED', ' ')).rejects.toThrow('is already SUBMITTED');
    await expect(standIn.setStatus(id, 'QUEUED')).rejects.toThrow(': 422 ');
    await expect(standIn.setStatus(id, 'RESOLVED', 'x'.repeat(501))).rejects.toThrow('At most 500');
    await expect(standIn.setStatus('nothing', 'RESOLVED')).rejects.toThrow(': 404 ');
    expect((await read(id)).actions).toEqual([]);
  });
});

describe('the page', () => {
  it('shows a report’s place, number and photo, even while the API is switched to fail', async () => {
    const photo = await jpeg();
    const receipt = await standIn.addIncident({
      chainageKm: 0,
      direction: 'UP',
      callbackPhone: '9000000000',
      photos: [photo],
    });
    await standIn.setFaults({ mode: 'error' });
    const card = cardOf(await pageText(), receipt);

    expect(card).toContain('km 0.0, towards Mysuru');
    expect(card).toContain('href="tel:+919000000000"');
    expect(await getBytes(urlIn(card, /src="([^"]+)"/))).toEqual(photo);
  });

  it('sets a status with a note, and offers nothing after a final one', async () => {
    const receipt = await standIn.addIncident();
    const response = await submitFormIn(cardOf(await pageText(), receipt), {
      status: 'RESOLVED',
      note: 'हटा दिया',
    });

    expect((await read(receipt.id)).actions).toMatchObject([{ status: 'RESOLVED', note: 'हटा दिया' }]);
    expect(cardOf(await response.text(), receipt)).not.toContain('<form');
  });

  it('shows typed text as text', async () => {
    const typed = '<b>{{x}}</b> $t(y) =1+1 "&';
    const receipt = await standIn.addIncident({ description: typed });
    await standIn.setStatus(receipt.id, 'ACKNOWLEDGED', typed);
    const card = cardOf(await pageText(), receipt);

    expect(card.split('&lt;b&gt;{{x}}&lt;/b&gt; $t(y) =1+1 &quot;&amp;')).toHaveLength(3);
    expect(card).not.toContain('<b>');
  });

  it.each(['TEAM_DISPATCHED', 'RESOLVED'])(
    'keeps the typed note when someone else has set %s',
    async (status) => {
      const receipt = await standIn.addIncident();
      const staleCard = cardOf(await pageText(), receipt);
      await standIn.setStatus(receipt.id, status);
      const response = await submitFormIn(staleCard, { status: 'ACKNOWLEDGED', note: 'Called "back"' });
      const card = cardOf(await response.text(), receipt);

      expect(response.status).toBe(409);
      expect(card).toContain(`role="alert">${receipt.ref} is ${status}`);
      expect(card).toContain('Called &quot;back&quot;');
    },
  );

  it('brings its own font for Hindi', async () => {
    const response = await fetch(urlIn(await pageText(), /src: url\("([^"]+)"/));
    expect([response.status, response.headers.get('Content-Type')]).toEqual([200, 'font/ttf']);
  });

  it('flips the fault switches', async () => {
    const fields = { mode: 'rate-limit', only: 'reads', delayMs: '', retryAfterSeconds: '30', bare: 'on' };
    expect(await (await submitFormIn(await pageText(), fields)).text()).toContain('Fault switches: on');
    expect((await fetch(`${standIn.apiUrl}/reference`)).headers.get('Retry-After')).toBe('30');

    expect(await (await submitFormIn(await pageText(), { mode: 'none' })).text()).toContain(
      'Fault switches: off',
    );
    expect((await fetch(`${standIn.apiUrl}/notices`)).status).toBe(200);
  });

  it('shows 50 reports at a time, and links to the rest', async () => {
    const oldest = await standIn.addIncident();
    for (let added = 0; added < 50; added += 1) await standIn.addIncident();
    const first = await pageText();

    expect(cardsOf(first)).toHaveLength(50);
    expect(cardsOf(await pageText(urlIn(first, /href="([^"]+)">Older reports/)))[0]).toContain(oldest.ref);
  });
});
