import { finish, launch, newPhone, report, setOnline } from './fakes/phone';
import { submitDraft } from '@/core/drafting/submitDraft';
import { refreshOwnReports } from '@/core/following/ownReports';
import { deleteReport, editRefusedReport } from '@/core/outbox/reportActions';
import { sendPhrase, sendTypedDetails, sendTypedText } from '@/core/outbox/writing';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { reportWithKey } from '@/stores/myReports';
import { changeSettings } from '@/stores/settings';
import { changeTyped, typedFor } from '@/stores/typed';
import { incidents, treatUploads } from './fakes/backend';
import { pass } from './fakes/clock';
import { device } from './fakes/device';

const type = (key, typed) => finish(changeTyped(key, typed));
const received = () => incidents().flatMap(({ messages }) => messages.map(({ text }) => text));

async function triedReport() {
  const key = await report('crash');
  await pass(2 * SECOND_MS);
  return key;
}

beforeEach(async () => {
  await newPhone();
  await launch('textFirst');
});

test('typed text outlasts a kill and the closing of its report', async () => {
  const key = await triedReport();
  await type(key, { text: 'Red truck' });
  await launch('textFirst');
  incidents()[0].status = 'RESOLVED';
  await finish(refreshOwnReports());

  expect([await finish(sendTypedText(key)), typedFor(key).text, received()]).toEqual([
    'closed',
    'Red truck',
    [],
  ]);
});

test('what is typed while a message is being saved stays in the box', async () => {
  const key = await triedReport();
  await type(key, { text: 'First' });
  const sending = sendTypedText(key);
  void changeTyped(key, { text: 'FirstSecond' });
  await finish(sending);
  await pass(SECOND_MS);

  expect([received(), typedFor(key).text]).toEqual([['First'], 'Second']);
});

test('typed text follows a refused report through Edit and a kill', async () => {
  treatUploads({ status: 422 });
  const key = await triedReport();
  await type(key, { text: 'Red truck' });
  await finish(editRefusedReport(key));
  await launch('textFirst');

  expect(typedFor(await finish(submitDraft())).text).toBe('Red truck');
});

test('what was typed about a deleted report leaves the disk', async () => {
  setOnline(false);
  const key = await report('crash');
  await type(key, { text: 'Red truck' });
  await finish(deleteReport(key));
  await launch('textFirst');

  expect([...device.storage.values()].join()).not.toContain('Red truck');
});

test('a phrase tapped again goes once, until it has been sent for a minute', async () => {
  const key = await triedReport();
  for (const waitMs of [0, 5 * SECOND_MS, MINUTE_MS, SECOND_MS]) {
    await finish(sendPhrase(key, 'hurt'));
    await pass(waitMs);
  }
  expect(received()).toEqual(['Someone is hurt', 'Someone is hurt']);
});

test('details reach the operator in English, and none go while they are empty or faulty', async () => {
  const key = await triedReport();
  await finish(changeSettings({ language: 'hi' }));
  expect(await finish(sendTypedDetails(key))).toBe('noDetails');
  await type(key, { details: { vehicleClass: 'BUS_TRUCK', phone: '123' } });
  expect(await finish(sendTypedDetails(key))).toBe('fields');

  await type(key, { details: { vehicleClass: 'BUS_TRUCK', direction: 'DOWN', phone: '090000 00000' } });
  await finish(sendTypedDetails(key));
  await pass(SECOND_MS);
  expect([received(), typedFor(key)]).toEqual([
    ['My vehicle: Bus/Truck, towards Bengaluru, call me on 9000000000'],
    {},
  ]);
  expect(reportWithKey(key).messages[0]).toMatchObject({
    shown: expect.stringContaining('बस/ट्रक'),
    callbackPhone: '9000000000',
  });
});
