import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { startStandIn } from '../../../testing/standIn';
import { getJson, INSTALL_ID, newReport, postMessage, statusAndMessage } from './asPhone';

let standIn;
beforeAll(async () => (standIn = await startStandIn()));
afterAll(() => standIn.stop());

const messagesOf = async (id) => (await standIn.incidents()).find((each) => each.id === id).messages;

it('is announced in the reference', async () => {
  expect((await getJson(standIn, '/reference')).features).toEqual(['photoUpload', 'messages']);
});

it('reaches the operator, and changes nothing that is public', async () => {
  const { id } = await newReport(standIn);
  const publicReplies = () =>
    Promise.all(['/incidents', `/incidents/${id}`].map((path) => getJson(standIn, path)));
  const before = await publicReplies();
  const message = { text: 'ट्रक नंबर 12', callbackPhone: '9000000000', writtenAt: '2026-04-01T10:00:00+05:30' };
  const response = await postMessage(standIn, id, message);

  expect(response.status).toBe(201);
  expect(await messagesOf(id)).toEqual([
    { ...(await response.json()), ...message, receivedAt: expect.any(String) },
  ]);
  expect(await publicReplies()).toEqual(before);
});

it('keeps any text as it was typed', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 499 }), async (rest) => {
      const { id } = await newReport(standIn);
      await postMessage(standIn, id, { text: `🚗${rest}` });
      expect(await messagesOf(id)).toMatchObject([{ text: `🚗${rest}` }]);
    }),
    {
      seed: 1,
      numRuns: 10,
      examples: [["'); DROP TABLE messages; --\0"], ['🚗'.repeat(499)], ['\ud800\r\n']],
    },
  ));

it('is stored once for each key, even at the same moment or after a lost reply', async () => {
  const { id } = await newReport(standIn);
  const attempt = { key: randomUUID() };
  await standIn.setFaults({ mode: 'lose-reply' });
  await Promise.allSettled([1, 2, 3].map(() => postMessage(standIn, id, {}, attempt)));
  await standIn.setFaults({});
  const response = await postMessage(standIn, id, {}, attempt);

  expect(response.status).toBe(200);
  expect(await messagesOf(id)).toMatchObject([await response.json()]);
});

it('is taken only from the phone that made the report', async () => {
  const { id } = await newReport(standIn);
  const ofNobody = await newReport(standIn, {}, { headers: { 'X-Install-Id': '' } });
  const statusOf = async (report, installId) =>
    (await postMessage(standIn, report, {}, { installId })).status;

  expect(await statusOf(id, randomUUID())).toBe(403);
  expect(await statusOf(id, '')).toBe(403);
  expect(await statusOf(ofNobody.id, '')).toBe(403);
  expect(await statusOf(randomUUID(), INSTALL_ID)).toBe(404);
  expect(await messagesOf(id)).toEqual([]);
});

it.each([
  [{ text: '' }, 'A message cannot be empty.'],
  [{ text: ' \n' }, 'A message cannot be empty.'],
  [{ text: '🚗'.repeat(501) }, 'A message can be at most 500 characters.'],
  [{ callbackPhone: '5000000000' }, 'callbackPhone: Not a 10-digit Indian mobile number'],
  [{ writtenAt: undefined }, 'writtenAt: Required'],
])('is refused with its reason (%#)', async (fields, reason) => {
  const { id } = await newReport(standIn);
  expect(await statusAndMessage(await postMessage(standIn, id, fields))).toEqual([422, reason]);
  expect(await messagesOf(id)).toEqual([]);
});

it.each([
  [
    'as a 21st',
    (id) => Promise.all(Array.from({ length: 19 }, () => postMessage(standIn, id))),
    'at most 20 messages',
  ],
  ['by a closed report', (id) => standIn.setStatus(id, 'REJECTED'), 'This report is closed'],
])('is refused %s, which still answers a repeat of one that it took', async (_, shut, reason) => {
  const { id } = await newReport(standIn);
  const attempt = { key: randomUUID() };
  const receipt = await (await postMessage(standIn, id, {}, attempt)).json();
  await shut(id);
  const before = await messagesOf(id);

  expect(before).toHaveLength(reason.includes('20') ? 20 : 1);
  expect(await statusAndMessage(await postMessage(standIn, id))).toEqual([
    409,
    expect.stringContaining(reason),
  ]);
  expect(await (await postMessage(standIn, id, {}, attempt)).json()).toEqual(receipt);
  expect(await messagesOf(id)).toEqual(before);
});
