import { shortCodeOf } from '../../../src/domain/report/shortCode';
import { shippedRoad } from '../../../testing/roads';
import { startStandIn } from '../../../testing/standIn';
import { getBytes, getJson, jpeg, newReport, postMessage } from './asPhone';

let standIn;
beforeAll(async () => (standIn = await startStandIn()));
afterEach(() => standIn.setFaults({ bare: false }));
afterAll(() => standIn.stop());

const read = (id) => getJson(standIn, `/incidents/${id}`);
const pageText = async (url = standIn.operatorUrl) => (await fetch(url)).text();
const cardsOf = (page) => page.match(/<article[^]*?<\/article>/g);
const cardOf = (page, { ref }) => cardsOf(page).find((card) => card.includes(ref));
const urlIn = (markup, pattern) => standIn.url + markup.match(pattern)[1].replaceAll('&amp;', '&');

function submitFormIn(markup, fields) {
  const [form] = markup.match(/<form[^]*?<\/form>/);
  const hidden = [...form.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)].map((found) =>
    found.slice(1),
  );
  const body = new URLSearchParams({ ...Object.fromEntries(hidden), ...fields });
  return fetch(urlIn(form, /action="([^"]+)"/), { method: 'POST', body });
}

describe('notices', () => {
  const FOG = {
    title: ' Dense fog ',
    titleHi: 'घना कोहरा',
    body: '',
    fromKm: '60',
    toKm: '40.5',
    hours: '2',
  };
  const post = async (fields) =>
    submitFormIn((await pageText()).match(/<form id="\/notices"[^]*/)[0], fields);

  it('are posted once however often the form is sent, and drop those that have run out', async () => {
    await standIn.setNotices([{ id: 'old', title: 'Old', body: '', validUntil: '2020-01-01T00:00:00Z' }]);
    await Promise.all([post(FOG), post(FOG)]);
    const notices = await getJson(standIn, '/notices');

    expect(notices).toMatchObject([
      { title: 'Dense fog', titleHi: 'घना कोहरा', fromChainage: 40.5, toChainage: 60 },
    ]);
    expect((Date.parse(notices[0].validUntil) - Date.now()) / 3_600_000).toBeCloseTo(2, 1);
  });

  it.each([
    [{ title: ' ' }, 'Give the notice a title.'],
    [{ body: 'x'.repeat(501) }, 'A notice’s advice can be at most 500 characters.'],
    [{ toKm: '' }, 'Give both km markers, or neither for the whole road.'],
    [{ fromKm: 'forty', toKm: '0x10' }, 'Write each km marker as a number, such as 84.3.'],
    [
      { fromKm: '400', toKm: '600' },
      'That stretch is not on the road, which runs from km 17.352 to km 133.903.',
    ],
    [{ hours: '' }, 'Say how many hours the notice lasts, up to 720.'],
    [{ hours: '0' }, 'Say how many hours the notice lasts, up to 720.'],
  ])('are refused in plain words, with the rest kept (%#)', async (fields, reason) => {
    await standIn.setNotices([]);
    const page = await (await post({ ...FOG, ...fields })).text();

    expect(page).toContain(`role="alert">${reason}<`);
    expect(page).toContain('value="घना कोहरा"');
    expect(await getJson(standIn, '/notices')).toEqual([]);
  });
});

describe('the page', () => {
  it('lists unanswered messages, then accidents and fires, then the other open reports, then the closed', async () => {
    const types = ['ANIMAL', 'BREAKDOWN', 'FIRE', 'OTHER', 'ACCIDENT'];
    const reports = [];
    for (const type of types) reports.push(await newReport(standIn, { type }));
    const [answered, unanswered, fire, other, closed] = reports;
    await standIn.setStatus(unanswered.id, 'ACKNOWLEDGED', 'Which side?');
    for (const { id } of [answered, unanswered, closed]) await postMessage(standIn, id);
    await standIn.setStatus(answered.id, undefined, 'Thank you');
    await standIn.setStatus(closed.id, 'RESOLVED');
    const page = await pageText();

    expect(cardsOf(page)).toEqual(
      [unanswered, fire, other, answered, closed].map((each) => cardOf(page, each)),
    );
    expect(cardOf(page, unanswered)).toMatch(/New message[^]*Which side\?[^]*We are on the shoulder/);
    expect(cardOf(page, answered)).toMatch(/We are on the shoulder[^]*Thank you/);
  });

  it.each([
    { status: '', note: 'Which side are you on?' },
    { status: 'TEAM_DISPATCHED', note: 'Crane sent' },
    { status: 'RESOLVED', note: '' },
  ])('stores %j once when its form is sent twice', async (fields) => {
    const receipt = await standIn.addIncident();
    const card = cardOf(await pageText(), receipt);
    const responses = await Promise.all([submitFormIn(card, fields), submitFormIn(card, fields)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect((await read(receipt.id)).actions).toMatchObject([
      { ...fields, status: fields.status || 'SUBMITTED' },
    ]);
  });

  it('stores the same note again when it is written again', async () => {
    const receipt = await standIn.addIncident();
    for (const note of ['Please answer', 'Please answer'])
      await submitFormIn(cardOf(await pageText(), receipt), { note });
    expect((await read(receipt.id)).actions).toHaveLength(2);
  });

  it('words a wrong address for a person, not as JSON', async () => {
    expect(await pageText(`${standIn.url}/operator`)).toMatch(/^This needs the operator token\./);
  });

  it('shows a report’s place, SMS code, number and photo, even while the API is switched to fail', async () => {
    const photo = await jpeg();
    const point = { lat: 12.586712, lng: 77.045388 };
    const receipt = await standIn.addIncident({
      ...point,
      chainageKm: 0,
      direction: 'UP',
      callbackPhone: '9000000000',
      photos: [photo],
    });
    await standIn.setFaults({ mode: 'error' });
    const card = cardOf(await pageText(), receipt);

    expect(card).toContain('km 0.0, towards Mysuru');
    expect(card).toContain(`SMS code <b>${shortCodeOf(point)}</b>`);
    expect(card).toContain('href="tel:+919000000000"');
    expect(await getBytes(urlIn(card, /src="([^"]+)"/))).toEqual(photo);
  });

  it('names a direction after the end interchange, as the app does, on a road that names none', async () => {
    const receipt = await standIn.addIncident({ chainageKm: 5, direction: 'UP' });
    await standIn.setRoad({ ...shippedRoad(), towards: undefined });
    const card = cardOf(await pageText(), receipt);
    await standIn.setRoad(shippedRoad());
    expect(card).toContain('towards Mysuru (Outer Ring Road)');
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
    const receipt = await newReport(standIn, { description: typed });
    await postMessage(standIn, receipt.id, { text: typed });
    await standIn.setNotices([{ id: typed, title: typed, body: typed, validUntil: '2099-01-01T00:00:00Z' }]);
    await standIn.setStatus(receipt.id, 'ACKNOWLEDGED', typed);
    const card = cardOf(await pageText(), receipt);

    expect(card.split('&lt;b&gt;{{x}}&lt;/b&gt; $t(y) =1+1 &quot;&amp;')).toHaveLength(4);
    expect(await pageText()).not.toContain('<b>{{x}}');
  });

  it.each([
    ['TEAM_DISPATCHED', '“Team dispatched”, and cannot go back to “Acknowledged”.'],
    ['RESOLVED', '“Resolved”, and a closed report cannot be changed.'],
  ])('keeps the typed note when someone else has set %s', async (status, reason) => {
    const receipt = await standIn.addIncident();
    const staleCard = cardOf(await pageText(), receipt);
    await standIn.setStatus(receipt.id, status);
    const response = await submitFormIn(staleCard, { status: 'ACKNOWLEDGED', note: 'Called "back"' });
    const card = cardOf(await response.text(), receipt);

    expect(response.status).toBe(409);
    expect(card).toContain(`role="alert">${receipt.ref} is already marked ${reason}`);
    expect(card).toContain('Called &quot;back&quot;');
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
    expect(await pageText(urlIn(first, /href="([^"]+)">Next page/))).toContain(oldest.ref);
  });
});
