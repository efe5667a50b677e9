import { finish, launch, newPhone, report, setOnline } from './fakes/phone';
import { submitDraft } from '@/core/drafting/submitDraft';
import { refreshOwnReports } from '@/core/following/ownReports';
import { deleteMessage, retryMessage, writeMessage } from '@/core/outbox/messageActions';
import { editRefusedReport } from '@/core/outbox/reportActions';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { reportWithKey } from '@/stores/myReports';
import { backend, incidents, treatUploads } from './fakes/backend';
import { pass } from './fakes/clock';
import { device } from './fakes/device';

const write = (key, text) => finish(writeMessage(key, { text }));
const received = () => incidents().flatMap(({ messages }) => messages.map(({ text }) => text));
const statesOf = (key) => reportWithKey(key).messages.map(({ state }) => state);

async function deliveredReport(photoCount = 0) {
  const key = await report('crash', photoCount);
  await pass(2 * SECOND_MS);
  return key;
}

beforeEach(async () => {
  await newPhone();
  await launch('textFirst');
});

test('written while the report is queued, through a kill and a lost reply, they arrive once and in order', async () => {
  setOnline(false);
  const key = await report('crash');
  await write(key, 'first');
  await write(key, 'second');
  await launch('textFirst');
  treatUploads('answer', 'loseReply');
  setOnline(true);
  await pass(MINUTE_MS);

  expect([received(), statesOf(key)]).toEqual([
    ['first', 'second'],
    ['sent', 'sent'],
  ]);
});

test('one overtakes photos that are uploading, and one that keeps failing does not hold them up', async () => {
  backend.kbitPerSecond = 50;
  const key = await deliveredReport(4);
  await write(key, 'hurt');
  await pass(SECOND_MS);
  expect(received()).toEqual(['hurt']);

  backend.treats = ({ kind }) => (kind === 'message' ? { status: 500 } : 'answer');
  await write(key, 'failing');
  await pass(10 * MINUTE_MS);
  expect(incidents()[0].photos).toHaveLength(4);
});

test('a refused one keeps its text and its reason, lets the next go, and can be retried or deleted', async () => {
  const key = await deliveredReport();
  treatUploads({ status: 409, message: 'Closed' }, { status: 403 });
  for (const text of ['first', 'second', 'third']) await write(key, text);
  await pass(5 * SECOND_MS);
  const [first, second] = reportWithKey(key).messages;
  expect(first).toMatchObject({ text: 'first', state: 'refused', refusal: { message: 'Closed' } });

  await finish(retryMessage(key, first.key));
  await finish(deleteMessage(key, second.key));
  expect([received(), statesOf(key)]).toEqual([
    ['third', 'first'],
    ['sent', 'sent'],
  ]);
});

test('they follow a refused report through Edit', async () => {
  treatUploads({ status: 422 });
  const key = await deliveredReport();
  await write(key, 'on the shoulder');
  await finish(editRefusedReport(key));
  await finish(submitDraft());
  await pass(5 * SECOND_MS);

  expect(received()).toEqual(['on the shoulder']);
});

test('an empty one, an overlong one, a 21st and one to a closed report are each refused with the reason', async () => {
  const key = await deliveredReport();
  expect([await write(key, ' \n'), await write(key, 'a'.repeat(501))]).toEqual(['empty', 'tooLong']);
  for (let count = 0; count < 20; count++) expect(await write(key, '🚒'.repeat(500))).toBeUndefined();
  expect(await write(key, 'one more')).toBe('tooMany');

  incidents()[0].status = 'RESOLVED';
  await finish(refreshOwnReports());
  expect(await write(key, 'late')).toBe('closed');
});

test('with storage full it goes directly, or is handed back, and the same words then go once', async () => {
  const key = await deliveredReport();
  device.storageFails = (method) => method === 'setItem';
  treatUploads('loseReply');
  expect([await write(key, 'hurt'), statesOf(key)]).toEqual(['noRoom', []]);

  expect([await write(key, 'hurt'), received()]).toEqual([undefined, ['hurt']]);
});
