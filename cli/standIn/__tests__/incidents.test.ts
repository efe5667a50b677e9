import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import * as v from 'valibot';
import { PublicIncidentSchema } from '../../../contract/incidents';
import { startStandIn } from '../../../testing/standIn';
import {
  getBytes,
  getJson,
  image,
  INSTALL_ID,
  jpeg,
  newReport,
  postReport,
  putPhoto,
  REPORT,
  statusAndMessage,
} from './asPhone';

let standIn;
beforeAll(async () => (standIn = await startStandIn()));
afterAll(() => standIn.stop());

const report = (fields?, options?) => newReport(standIn, fields, options);
const read = (id) => getJson(standIn, `/incidents/${id}`);
const storedCount = async () => (await standIn.incidents()).length;
const padded = (photo, size) => Buffer.concat([photo], size);

describe('POST /incidents', () => {
  it('stores a report with its photos in order', async () => {
    const photos = [await jpeg('red'), await jpeg('blue')];
    const fields = { chainageKm: 84.3, direction: 'UP', description: 'दो कारें' };
    const response = await postReport(standIn, fields, { photos });
    const receipt = await response.json();

    expect(response.status).toBe(201);
    expect(receipt).toEqual({
      id: expect.any(String),
      ref: expect.stringMatching(/^EX-\d+$/),
      status: 'SUBMITTED',
    });
    const incident = v.parse(PublicIncidentSchema, await read(receipt.id));
    expect(incident).toMatchObject({ ...REPORT, ...fields, ...receipt });
    expect(await Promise.all(incident.photoUrls.map((url) => getBytes(standIn.url + url)))).toEqual(photos);
  });

  it('shows the install id and call-back number to the operator alone', async () => {
    const secrets = { callbackPhone: '9000000000', observedAt: '2026-04-01T10:00:00+05:30' };
    const { id } = await report(secrets);

    for (const path of ['/incidents', `/incidents/${id}`]) {
      const text = JSON.stringify(await getJson(standIn, path));
      expect(text).toContain(id);
      expect(text).not.toMatch(new RegExp(`installId|callbackPhone|9000000000|${INSTALL_ID}`));
    }
    expect((await standIn.incidents())[0]).toMatchObject({ id, installId: INSTALL_ID, ...secrets });
  });

  it('keeps km 0 apart from a blank chainage', async () => {
    expect((await read((await report({ chainageKm: 0 })).id)).chainageKm).toBe(0);
    expect(await read((await report({ chainageKm: '' })).id)).not.toHaveProperty('chainageKm');
  });

  it('makes one incident of attempts that share a key, even at the same moment', async () => {
    const before = await storedCount();
    const options = { photos: [await jpeg()], headers: { 'Idempotency-Key': randomUUID() } };
    const responses = await Promise.all([1, 2, 3, 4].map(() => postReport(standIn, {}, options)));
    const receipts = await Promise.all(responses.map((response) => response.json()));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
    expect(new Set(receipts.map(({ ref }) => ref)).size).toBe(1);
    expect(await storedCount()).toBe(before + 1);
  });

  it('gives back any description as it was typed', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 500 }), async (text) => {
        const description = text.replaceAll('\r', '');
        expect((await read((await report({ description })).id)).description).toBe(description);
      }),
      {
        numRuns: 25,
        examples: [["'); DROP TABLE incidents; --\0"], ['🚗'.repeat(500)], ['a\n'.repeat(250)]],
      },
    ));

  it('takes a photo whose part has no filename or type', async () => {
    const photo = await jpeg();
    const { id } = await standIn.addIncident({ photos: [photo] });
    expect(await getBytes(standIn.url + (await read(id)).photoUrls[0])).toEqual(photo);
  });

  it.each([
    [{ type: undefined }, 'type: Required'],
    [{ type: 'FLOOD' }, 'type:'],
    [{ lat: '' }, 'lat: Required'],
    [{ lat: 91 }, 'lat:'],
    [{ lng: '0x10' }, 'lng:'],
    [{ chainageKm: 'undefined' }, 'chainageKm:'],
    [{ direction: 'LEFT' }, 'direction:'],
    [{ description: 'x'.repeat(501) }, 'At most 500 characters'],
    [{ callbackPhone: '5000000000' }, 'Not a 10-digit Indian mobile number'],
    [{ observedAt: 'yesterday' }, 'observedAt:'],
  ])('refuses bad field %#, by name', async (fields, message) => {
    const before = await storedCount();
    expect(await statusAndMessage(await postReport(standIn, fields))).toEqual([
      422,
      expect.stringContaining(message),
    ]);
    expect(await storedCount()).toBe(before);
  });

  it('refuses the whole report for one bad photo, and says which', async () => {
    const good = await jpeg();
    const refusalOf = async (...photos) => statusAndMessage(await postReport(standIn, {}, { photos }));
    const before = await storedCount();

    expect(await refusalOf(good, await image().png().toBuffer())).toEqual([415, 'Photo 2 is not a JPEG.']);
    expect(await refusalOf(good.subarray(0, good.length - 200))).toEqual([415, 'Photo 1 is a damaged JPEG.']);
    expect(await refusalOf(Buffer.from('ffd8ff00ffd9', 'hex'))).toEqual([415, 'Photo 1 is a damaged JPEG.']);
    expect(await refusalOf(padded(good, 2_000_001))).toEqual([413, 'Photo 1 is over 2 MB.']);
    expect(await refusalOf(good, good, good, good, good)).toEqual([422, 'Maximum 4 photos']);
    expect(await storedCount()).toBe(before);
  });

  it('takes four photos of exactly 2 MB, and refuses a request over 10 MB', async () => {
    const photo = padded(await jpeg(), 2_000_000);
    expect((await postReport(standIn, {}, { photos: Array(4).fill(photo) })).status).toBe(201);
    expect(await statusAndMessage(await postReport(standIn, {}, { photos: Array(5).fill(photo) }))).toEqual([
      413,
      'A request may be at most 10 MB.',
    ]);
  });

  it.each([
    ['application/json', '{}', 415],
    ['multipart/form-data', 'no boundary', 400],
    ['multipart/form-data; boundary=b', '', 400],
    ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="type"\r\n\r\nFI', 400],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="photos"\r\n\r\nab',
      400,
    ],
  ])('refuses a broken %s body (%#)', async (type, body, status) => {
    const init = { method: 'POST', headers: { 'Content-Type': type }, body };
    const response = await fetch(`${standIn.apiUrl}/incidents`, init);
    expect(await statusAndMessage(response)).toEqual([status, expect.any(String)]);
  });
});

describe('PUT /incidents/{id}/photos/{n}', () => {
  it('takes photos in any order, and any number of times', async () => {
    const { id } = await report();
    const [first, third] = [await jpeg('red'), await jpeg('blue')];
    for (const [position, photo] of [
      [2, third],
      [0, first],
      [2, third],
    ]) {
      const response = await putPhoto(standIn, id, position, photo);
      expect([response.status, await response.text()]).toEqual([204, '']);
    }
    const { photoUrls } = await read(id);
    expect(await Promise.all(photoUrls.map((url) => getBytes(standIn.url + url)))).toEqual([first, third]);
  });

  it('refuses another phone, a fifth place, an unknown report and what is not a JPEG', async () => {
    const { id } = await report();
    const photo = await jpeg();
    expect((await putPhoto(standIn, id, 0, photo, randomUUID())).status).toBe(403);
    expect((await putPhoto(standIn, id, 4, photo)).status).toBe(404);
    expect((await putPhoto(standIn, randomUUID(), 0, photo)).status).toBe(404);
    expect((await putPhoto(standIn, id, 0, '%PDF-1.7')).status).toBe(415);
    expect((await read(id)).photoUrls).toEqual([]);
  });
});

describe('GET /incidents', () => {
  const idsSince = async (since) => (await getJson(standIn, `/incidents?since=${since}`)).map(({ id }) => id);

  it('lists the newest first, from the moment given, in any offset', async () => {
    const older = await report();
    const newer = await report();
    const createdAt = Date.parse((await read(older.id)).createdAt);
    const inIndia = new Date(createdAt + 330 * 60_000).toISOString().replace('Z', '+05:30');

    expect((await idsSince(encodeURIComponent(inIndia))).slice(0, 2)).toEqual([newer.id, older.id]);
    expect(await idsSince(inIndia)).toContain(older.id);
    expect(await idsSince(new Date(createdAt + 1).toISOString())).not.toContain(older.id);
  });

  it('refuses a since that is not a time', async () => {
    const response = await fetch(`${standIn.apiUrl}/incidents?since=last-week`);
    expect(await statusAndMessage(response)).toEqual([422, 'since: Not an ISO 8601 time with an offset']);
  });

  it('answers 404 for an unknown incident or photo', async () => {
    const { id } = await report();
    expect(await read('nothing')).toEqual({ message: 'No such incident.' });
    expect((await fetch(`${standIn.apiUrl}/incidents/${id}/photos/0`)).status).toBe(404);
  });
});
