import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { startStandIn } from '../../../testing/standIn';
import { expressway } from '../../__tests__/expressway';
import { DEFAULT_ROAD_PATH, readRoadFile } from '../../road/roadFile';
import { jpeg } from '../../standIn/__tests__/asPhone';
import { Backend } from '../Backend';
import { checkBackend } from '../checkBackend';
import { checkPhotoUrl } from '../checkIncidents';

const road = readRoadFile(DEFAULT_ROAD_PATH);
const textsOf = (findings, wanted) =>
  findings.filter(({ verdict }) => verdict === wanted).map(({ text }) => text);

describe('the command, against the stand-in', () => {
  let standIn;
  beforeEach(async () => {
    standIn = await startStandIn();
    const { id } = await standIn.addIncident({ callbackPhone: '9000000000', photos: [await jpeg()] });
    await standIn.setStatus(id, 'ACKNOWLEDGED', 'Seen');
  });
  afterEach(() => standIn.stop());

  const check = (...flags) => expressway(['check-backend', `${standIn.apiUrl}/`, ...flags]).ended;

  it('passes it, and posts nothing', async () => {
    const { code, stdout } = await check();
    expect([code, stdout]).toEqual([0, expect.stringContaining('Failures: 0. Warnings: 1.')]);
    expect(stdout).toMatch(/"since" is honoured[^]*is an image/);
    expect(await standIn.incidents()).toHaveLength(1);
  });

  it('with --write, leaves one report that is marked as a test', async () => {
    const { code, stdout } = await check('--write');
    expect([code, stdout]).toEqual([0, expect.stringContaining('Failures: 0. Warnings: 1.')]);
    const added = (await standIn.incidents()).slice(0, -1);
    expect(added).toMatchObject([
      {
        description: expect.stringMatching(/^TEST /),
        photoUrls: [expect.any(String)],
        messages: [{ text: expect.stringMatching(/^TEST /) }],
      },
    ]);
  });

  it('passes the bare one, and says what it lacks', async () => {
    await standIn.setFaults({ bare: true });
    const { code, stdout } = await check('--write');
    expect(code).toBe(0);
    expect(stdout).toMatch(
      /Optional parts present: none[^]*Optional, and absent[^]*Idempotency-Key is ignored[^]*listed at once, with/,
    );
    expect(stdout).toContain('The photo is listed once.');
  });

  it.each([
    ['error', 'Answered 500'],
    ['html', 'not JSON'],
    ['cut-off', 'not JSON'],
    ['drop', 'The connection failed'],
  ])('exits 1 on the fault %s', async (mode, reason) => {
    await standIn.setFaults({ mode, only: 'reads' });
    const { code, stdout } = await check('--write');
    expect([code, stdout]).toEqual([
      1,
      expect.stringMatching(new RegExp(`FAIL +GET /reference .*${reason}`)),
    ]);
    expect(await standIn.incidents()).toHaveLength(1);
  });

  it('refuses what is not an http URL', async () => {
    const { code, stderr } = await expressway(['check-backend', 'my backend']).ended;
    expect([code, stderr]).toEqual([1, expect.stringContaining('Give the URL')]);
  });
});

describe('a server that is wrong on purpose', () => {
  const SOUND = {
    reference: road,
    publish: (incident) => incident,
    feed: (incidents, since) =>
      incidents.filter(({ createdAt }) => Date.parse(createdAt) >= Date.parse(since)),
    detail: (incident) => incident,
    store: (form) => ({
      type: form.type,
      lat: Number(form.lat),
      lng: Number(form.lng),
      description: form.description,
    }),
    receipt: (incident) => incident,
    notices: [],
    headers: { 'Cache-Control': 'no-store' },
    idOf: (key) => key,
    takeMessage: (c, { owner }) =>
      c.req.header('X-Install-Id') === owner ? c.json({ id: 'm' }) : c.body(null, 403),
  };

  function smallBackend({
    reference,
    publish,
    feed,
    detail,
    store,
    receipt,
    notices,
    headers,
    idOf,
    takeMessage,
  }) {
    const createdAt = new Date(Date.now() - 3_600_000).toISOString();
    const old = {
      id: 'a/1',
      ref: 'R1',
      type: 'FIRE',
      lat: 12,
      lng: 77,
      status: 'SUBMITTED',
      createdAt,
      updatedAt: createdAt,
    };
    const incidents = new Map([[old.id, old]]);
    return new Hono()
      .get('/reference', (c) => c.json(reference))
      .get('/notices', (c) => c.json(notices))
      .get('/incidents', (c) =>
        c.json(feed([...incidents.values()].map(publish), c.req.query('since')), 200, headers),
      )
      .get('/incidents/:id', (c) => {
        const incident = incidents.get(c.req.param('id'));
        return incident ? c.json(detail(publish(incident))) : c.notFound();
      })
      .put('/incidents/:id/photos/:n', (c) => c.text('OK'))
      .post('/incidents/:id/messages', (c) => takeMessage(c, incidents.get(c.req.param('id'))))
      .post('/incidents', async (c) => {
        const id = idOf(c.req.header('Idempotency-Key'));
        const made = { createdAt: new Date().toISOString(), owner: c.req.header('X-Install-Id') };
        incidents.set(id, {
          ...old,
          ...made,
          id,
          photoUrls: ['/photo.jpg'],
          ...store(await c.req.parseBody()),
        });
        return c.json(receipt(incidents.get(id)));
      });
  }

  async function findingsWith(flaw) {
    const server = createServer(
      getRequestListener(smallBackend({ ...SOUND, ...flaw }).fetch, { overrideGlobalObjects: false }),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    try {
      return await checkBackend(new URL(`http://127.0.0.1:${server.address().port}`), { write: true });
    } finally {
      server.close();
      server.closeAllConnections();
    }
  }

  const publishing = (fields) => ({ publish: (incident) => ({ ...incident, ...fields }) });
  const serving = (fields) => ({ reference: { ...road, ...fields } });
  const sending = (headers) => ({ headers: { ...SOUND.headers, ...headers } });
  const takingMessages = (takeMessage) => ({ ...serving({ features: ['messages'] }), takeMessage });
  const IGNORING_KEY = { idOf: () => randomUUID() };
  const MODERATED = { feed: (incidents, since) => SOUND.feed(incidents.slice(0, 1), since) };
  const ROUNDING = { store: (form) => ({ ...SOUND.store(form), lat: Number(Number(form.lat).toFixed(5)) }) };

  it('passes with no flaw', async () => {
    const findings = await findingsWith(takingMessages(SOUND.takeMessage));
    expect([...textsOf(findings, 'FAIL'), ...textsOf(findings, 'WARN')]).toEqual([
      expect.stringContaining('Plain http'),
    ]);
  });

  it.each([
    ['version: Missing', serving({ version: undefined })],
    ['over the limit of 5 MB', serving({ attribution: 'x'.repeat(5_000_000) })],
    ['rates.single: Got "Rs 165", not number', serving({ rates: [{ ...road.rates[0], single: 'Rs 165' }] })],
    ['pairRates.exitId: Missing', serving({ pairRates: [{ ...road.rates[0], entryId: 'a' }] })],
    [
      'amenities.category in 1 of 2, first at index 1',
      serving({ amenities: [road.amenities[0], { ...road.amenities[1], category: 'SPA' }] }),
    ],
    [
      'reference.smsNumber: Got ["1033"], not string. The app cannot read it.',
      serving({ smsNumber: ['1033'] }),
    ],
    ['notices.title: Missing', { notices: [{ id: 'fog' }] }],
    ['incidents.actions', publishing({ actions: [7] })],
    ['segment', serving({ segments: [] })],
    ['Anyone can read installId', publishing({ installId: 'abc' })],
    [
      'Anyone can read callback_phone',
      { detail: (incident) => ({ ...incident, by: { callback_phone: '9000000000' } }) },
    ],
    ['GMT". Not an ISO 8601 time', publishing({ createdAt: new Date().toUTCString() })],
    ['The app cannot use it: the reply', { feed: (incidents) => ({ incidents }) }],
    ['"since" is ignored', { feed: (incidents) => incidents }],
    ['"since" hides R1', { feed: (incidents, since) => SOUND.feed(incidents, since.replace('Z', '-05:30')) }],
    ['but got other', { detail: (incident) => ({ ...incident, id: 'other' }) }],
    ['Answered 404', publishing({ photoUrls: ['/gone.jpg'] })],
    ['is not a web address', publishing({ photoUrls: ['s3://reports/1.jpg'] })],
    [
      'never counts it as sent',
      { ...serving({ features: ['photoUpload'] }), ...publishing({ photoUrls: [] }) },
    ],
    ['not listed at once, so a lost reply doubles it', { ...IGNORING_KEY, ...MODERATED }],
    ['its lat changed, so a lost reply doubles it', { ...IGNORING_KEY, ...ROUNDING }],
    ['a lost reply doubles a message', takingMessages((c) => c.json({ id: randomUUID() }))],
    ['Any phone can write as the reporter', takingMessages((c) => c.json({ id: 'm' }))],
    [
      'Anyone can read the message',
      takingMessages(async (c, incident) => {
        incident.comments = [await c.req.json()];
        return SOUND.takeMessage(c, incident);
      }),
    ],
    ['ref: Missing', { receipt: ({ id, status }) => ({ id, status }) }],
    ['blank chainage came back as 0', { store: (form) => ({ ...SOUND.store(form), chainageKm: 0 }) }],
    [
      'Hindi text came back as',
      {
        store: (form) => ({
          ...SOUND.store(form),
          description: Buffer.from(form.description).toString('latin1'),
        }),
      },
    ],
  ])('fails with: %s', async (text, flaw) => {
    expect(textsOf(await findingsWith(flaw), 'FAIL')).toContainEqual(expect.stringContaining(text));
  });

  it.each([
    ['Got "3", not number. The app reads it as 3.', serving({ version: '3' })],
    [
      'rates.single in 18 of 18',
      serving({ rates: road.rates.map((rate) => ({ ...rate, single: `${rate.single}` })) }),
    ],
    ['Got "", not number. The app does without it.', serving({ monthlyTripCap: '' })],
    ['The app reads it as "OTHER".', publishing({ type: 'FLOOD' })],
    ['timeline is empty', publishing({ status: 'RESOLVED' })],
    ['no-store', sending({ 'Cache-Control': 'max-age=5' })],
    ['may keep it for 30 s', sending({ 'CDN-Cache-Control': 'max-age=30' })],
    ['may keep it for 60 s', sending({ 'Cache-Control': 'max-age=0, s-maxage=60' })],
    ['the app will believe it', sending({ Date: new Date(0).toUTCString() })],
    ['keeps the file until the incident lists it', serving({ features: ['photoUpload'] })],
    ['only the feed can prevent a duplicate', IGNORING_KEY],
    ['its lat changed, so the app cannot find it', ROUNDING],
    ['should answer 404', { notices: {} }],
    ['and 0 are listed', publishing({ photoUrls: [] })],
  ])('only warns with: %s', async (text, flaw) => {
    const findings = await findingsWith(flaw);
    expect(textsOf(findings, 'FAIL')).toEqual([]);
    expect(textsOf(findings, 'WARN')).toContainEqual(expect.stringContaining(text));
  });

  it('says what an empty feed leaves unchecked', async () => {
    expect(textsOf(await findingsWith({ feed: () => [] }), 'note')).toContainEqual(
      expect.stringContaining('unchecked'),
    );
  });

  it('prints a server’s control characters as spaces', async () => {
    const findings = await findingsWith(publishing({ ref: 'R1\n\u001b[2Jok' }));
    expect(textsOf(findings, 'ok')).toContain('The app reads R1 [2Jok.');
  });
});

it('fails an https backend whose photos are on plain http', async () => {
  const say = jest.fn();
  await checkPhotoUrl(say, new Backend(new URL('https://127.0.0.1:1/api'), {}), 'http://127.0.0.1:1/1.jpg');
  expect(say.mock.calls).toEqual([['FAIL', expect.stringContaining('plain http')]]);
});
