import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '../../../src/domain/time';
import { shippedRoad } from '../../../testing/roads';
import { startStandIn } from '../../../testing/standIn';
import { openStore } from '../store/openStore';
import { getBytes, getJson, jpeg, newReport, postMessage, putPhoto, REPORT } from './asPhone';

const NOTICE = { id: '12', title: 'Fog', body: 'Slow down.', validUntil: '2030-01-01T00:00:00Z' };

const dataDir = mkdtempSync(join(tmpdir(), 'stand-in-data-'));

let standIn;
beforeAll(async () => {
  openStore(dataDir).incidents.add(
    { fields: { ...REPORT, description: 'Old' }, photos: [] },
    Date.now() - 8 * DAY_MS,
  );
  standIn = await startStandIn({ dataDir, notices: [NOTICE] });
});
afterEach(() => standIn.setFaults({ bare: false, loose: false, undated: false }));
afterAll(async () => {
  await standIn.stop();
  rmSync(dataDir, { recursive: true });
});

const report = (fields?, options?) => newReport(standIn, fields, options);
const fieldsOf = (...rows) => [...new Set(rows.flatMap(Object.keys))].sort().join(' ');

it('keeps bare, loose and undated as they were until they are given again', async () => {
  await standIn.setFaults({ bare: true, undated: true, mode: 'error' });
  expect(await standIn.setFaults({ loose: true })).toMatchObject({
    mode: 'none',
    bare: true,
    loose: true,
    undated: true,
  });
});

it('undated leaves Date off every reply', async () => {
  const dates = () =>
    Promise.all(
      [`${standIn.apiUrl}/reference`, `${standIn.apiUrl}/nothing`, standIn.operatorUrl].map(async (url) =>
        (await fetch(url)).headers.has('Date'),
      ),
    );
  expect(await dates()).toEqual([true, true, true]);
  await standIn.setFaults({ undated: true });
  expect(await dates()).toEqual([false, false, false]);
});

describe('bare', () => {
  beforeEach(() => standIn.setFaults({ bare: true }));

  it('serves a road’s required fields and no others', async () => {
    const road = shippedRoad();
    const amenities = road.amenities.map((amenity) => ({ ...amenity, phone: '1033', hours: '24x7' }));
    await standIn.setRoad({ ...road, amenities, pairRates: [], smsNumber: '1033' });
    const { version, ...lists } = await getJson(standIn, '/reference');

    expect([version, lists.rates]).toEqual([road.version, road.rates]);
    expect(Object.entries(lists).map(([name, rows]) => `${name}: ${fieldsOf(...rows)}`)).toEqual([
      'interchanges: chainageKm id lat lng name order',
      'plazas: chainageKm id lat lng name',
      'rates: effectiveFrom monthly plazaId returnTrip single vehicleClass',
      'segments: avgSpeedKmh fromChainage speedLimitKmh toChainage',
      'amenities: category chainageKm id lat lng name phone side',
      'contacts: label number role',
    ]);
  });

  it('serves an incident’s required fields and no others', async () => {
    const { id } = await report({ chainageKm: 84.3, direction: 'UP' });
    await standIn.setStatus(id, 'ACKNOWLEDGED', 'Seen', 'देख लिया');
    const incident = await getJson(standIn, `/incidents/${id}`);

    expect(fieldsOf(incident)).toBe(
      'actions chainageKm createdAt description direction id lat lng photoUrls ref status type updatedAt',
    );
    expect(fieldsOf(...incident.actions)).toBe('at note status');
    expect(await getJson(standIn, '/incidents')).toContainEqual(incident);
  });

  it('knows no key, observedAt, notices, photo PUT or messages', async () => {
    const options = { headers: { 'Idempotency-Key': randomUUID() }, photos: [await jpeg()] };
    const first = await report({ observedAt: '2026-04-01T10:00:00Z' }, options);
    const second = await report({ observedAt: 'not even read' }, options);
    const stored = (await standIn.incidents()).slice(0, 2);

    expect(stored).toMatchObject([second, first].map(({ id }) => ({ id, photoUrls: [expect.any(String)] })));
    expect(fieldsOf(...stored)).not.toContain('observedAt');
    expect((await fetch(`${standIn.apiUrl}/notices`)).status).toBe(404);
    expect((await putPhoto(standIn, first.id, 1, await jpeg())).status).toBe(404);
    expect((await postMessage(standIn, first.id)).status).toBe(404);
  });

  it('lists nothing older than 7 days, whatever is asked', async () => {
    const everything = async () =>
      JSON.stringify(await getJson(standIn, '/incidents?since=2000-01-01T00:00:00Z'));
    expect(await everything()).not.toContain('"Old"');
    await standIn.setFaults({ bare: false });
    expect(await everything()).toContain('"Old"');
  });

  it('sends only the headers of any web server', async () => {
    const { headers } = await fetch(`${standIn.apiUrl}/incidents?since=2026-04-01T10:00:00Z`);
    expect([...headers.keys()].join(' ')).toBe(
      'connection content-encoding content-type date keep-alive transfer-encoding vary',
    );
  });
});

describe.each([{ loose: true }, { loose: true, bare: true }])('%j', (traits) => {
  beforeEach(() => standIn.setFaults(traits));

  it('gives an incident one number as its id, which works in every call', async () => {
    const photo = await jpeg();
    const receipt = await report({}, { photos: [photo] });
    const stored = await standIn.setStatus(receipt.id, 'TEAM_DISPATCHED', '12');
    const incident = await getJson(standIn, `/incidents/${receipt.id}`);

    expect(receipt).toEqual({ id: expect.any(Number), ref: stored.ref, status: 'submitted' });
    expect(incident).toMatchObject({
      id: receipt.id,
      type: 'accident',
      lat: '12.58',
      chainageKm: '',
      direction: '',
      actions: [{ status: 'team_dispatched', note: '12' }],
    });
    expect(Date.parse(`${incident.createdAt}+05:30`)).toBe(Date.parse(stored.createdAt));
    expect(await getJson(standIn, '/incidents')).toContainEqual(incident);
    expect(await getBytes(standIn.url + incident.photoUrls[0])).toEqual(photo);
  });

  it('spells a road loosely, and leaves a phone number’s leading 0 and a faulty row alone', async () => {
    await standIn.setRoad({
      version: 3,
      rates: [{ plazaId: '7', vehicleClass: 'BUS_TRUCK', single: 165 }, null],
      amenities: [{ id: 'atm' }, { phone: '08212000000' }],
      contacts: [{ role: 'CONTROL', number: '1033' }],
    });
    expect(await getJson(standIn, '/reference')).toMatchObject({
      version: '3',
      rates: [{ plazaId: 7, vehicleClass: 'bus_truck', single: '165' }, null],
      amenities: [{ id: 'atm', phone: '' }, { phone: '08212000000' }],
      contacts: [{ role: 'control', number: 1033 }],
    });
  });
});

it('loose takes a photo and a message under the number, and spells notices loosely', async () => {
  await standIn.setFaults({ loose: true });
  const { id } = await report();
  await putPhoto(standIn, id, 0, await jpeg());

  expect(await (await postMessage(standIn, id)).json()).toEqual({ id: expect.any(Number) });
  expect((await getJson(standIn, `/incidents/${id}`)).photoUrls).toEqual([`/api/incidents/${id}/photos/0`]);
  expect(await getJson(standIn, '/notices')).toEqual([
    { ...NOTICE, id: 12, fromChainage: '', toChainage: '', validUntil: '2030-01-01 05:30:00.000' },
  ]);
});
