import { fillForm, finish, launch, newPhone, photosOf, report, setOnline } from './fakes/phone';
import { shownStatusOf } from '@/domain/outbox/ownReport';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { editDraft } from '@/core/drafting/editDraft';
import { submitDraft } from '@/core/drafting/submitDraft';
import {
  deleteReport,
  editRefusedReport,
  tryNow,
  sendWithoutPhotos,
  setHidden,
} from '@/core/outbox/reportActions';
import { openStoredReports } from '@/core/outbox/openOutbox';
import { currentDraft } from '@/stores/draft';
import { allReports, reportWithKey } from '@/stores/myReports';
import { backend, incidents, requestsOf, treatUploads } from './fakes/backend';
import { pass } from './fakes/clock';
import { device } from './fakes/device';

async function reportMeeting(treatment) {
  treatUploads(treatment);
  const key = await report('crash', 2);
  await pass(5 * SECOND_MS);
  return key;
}

beforeEach(async () => {
  await newPhone();
  await launch('singlePost');
});

test('the first of three is refused with its message and left alone, and the others go', async () => {
  setOnline(false);
  for (const description of ['first', 'second', 'third']) await report(description, 1);
  treatUploads({ status: 422, message: 'Outside our stretch' });
  setOnline(true);
  await pass(HOUR_MS);
  await launch('singlePost');
  await pass(MINUTE_MS);

  expect(allReports().map(shownStatusOf)).toEqual(['NOT_SENT', 'SUBMITTED', 'SUBMITTED']);
  expect(allReports()[0].refusal).toEqual({ message: 'Outside our stretch' });
  expect(requestsOf('post')).toHaveLength(3);
});

test('a refusal in HTML has no message', async () => {
  expect(reportWithKey(await reportMeeting({ status: 403 })).refusal).toEqual({ message: undefined });
});

test.each([0, 6])(
  'Edit keeps the time, place and photos under a new key, on a clock %d h slow',
  async (hours) => {
    backend.clockAheadMs = hours * HOUR_MS;
    const key = await reportMeeting({ status: 422 });
    await pass(HOUR_MS);
    expect(await finish(editRefusedReport(key))).toBe('inForm');
    await finish(editDraft({ description: 'edited' }));
    const newKey = await finish(submitDraft());
    await pass(5 * SECOND_MS);

    const [refused, edited] = requestsOf('post');
    expect(edited.key).not.toBe(key);
    expect(edited.fields).toEqual({
      ...refused.fields,
      lat: expect.any(String),
      lng: expect.any(String),
      description: 'edited',
    });
    expect(incidents()).toMatchObject([{ photos: photosOf('crash', 2) }]);
    expect(allReports()).toMatchObject([{ key: newKey }]);
  },
);

test.each([0, 1])('a second Edit %d ms after the first loses neither the text nor the photos', async (ms) => {
  const key = await reportMeeting({ status: 422 });
  const first = editRefusedReport(key);
  await pass(ms);
  const answers = await finish(Promise.all([first, editRefusedReport(key)]));
  await launch('singlePost');
  await finish(submitDraft());
  await pass(5 * SECOND_MS);

  expect(incidents()).toMatchObject([{ description: 'crash', photos: photosOf('crash', 2) }]);
  expect(answers).toEqual(['inForm', 'inForm']);
});

test('stored reports that are read again in the middle of an Edit do not cost the report', async () => {
  const key = await reportMeeting({ status: 422 });
  const editing = editRefusedReport(key);
  await pass(SECOND_MS, () => currentDraft() !== undefined);
  await finish(Promise.all([openStoredReports(), editing]));
  await launch('singlePost');
  await finish(submitDraft());
  await pass(5 * SECOND_MS);

  expect(incidents()).toMatchObject([{ description: 'crash', photos: photosOf('crash', 2) }]);
});

test('after a lost reply and then a refusal, Edit finds that the report had arrived', async () => {
  await launch('bare');
  const treatments = ['loseReply', { status: 422 }];
  backend.treats = ({ kind }) => (kind === 'post' ? treatments.shift() : { status: 503 });
  const key = await report('crash', 2);
  await pass(MINUTE_MS);
  expect(shownStatusOf(reportWithKey(key))).toBe('NOT_SENT');

  backend.treats = () => 'answer';
  expect(await finish(editRefusedReport(key))).toBe('arrived');
  expect([reportWithKey(key).receipt.ref, currentDraft(), device.files.full.size]).toEqual([
    'R1',
    undefined,
    0,
  ]);
});

test.each([
  ['answer', 'received'],
  ['drop', 'retry'],
  [{ status: 422 }, 'refused'],
])('Retry that meets %j tells that it was %s', async (treatment, result) => {
  const key = await reportMeeting({ status: 422 });
  treatUploads(treatment);
  expect(await finish(tryNow(key))).toMatchObject({ result });
});

test('Edit on a report that is not refused leaves the draft in the form', async () => {
  const key = await reportMeeting({ status: 500 });
  await fillForm('another');

  expect(await finish(editRefusedReport(key))).toBe('failed');
  expect(currentDraft().description).toBe('another');
});

test.each(['setItem', 'multiRemove'])(
  'Edit leaves the refused report whole when %s fails',
  async (failing) => {
    const key = await reportMeeting({ status: 422 });
    device.storageFails = (method) => method === failing;

    expect(await finish(editRefusedReport(key))).toBe('failed');
    expect(shownStatusOf(reportWithKey(key))).toBe('NOT_SENT');
    expect(device.files.full.size).toBe(2);
  },
);

test('Retry sends a refused report again under the same key', async () => {
  const key = await reportMeeting({ status: 422 });
  tryNow(key);
  await pass(5 * SECOND_MS);

  expect(requestsOf('post').map((post) => post.key)).toEqual([key, key]);
  expect(shownStatusOf(reportWithKey(key))).toBe('SUBMITTED');
});

test('Send without photos breaks off a stuck POST and sends the text at once', async () => {
  const key = await reportMeeting('hang');
  await finish(sendWithoutPhotos(key));
  await pass(SECOND_MS);

  expect(incidents()).toMatchObject([{ description: 'crash', photos: [] }]);
  expect(reportWithKey(key).photos).toMatchObject([{ state: 'skipped' }, { state: 'skipped' }]);
  expect(device.files.full.size).toBe(0);
});

test('a deleted report is never sent, and leaves no file', async () => {
  const key = await reportMeeting({ status: 500 });
  expect(await finish(deleteReport(key))).toBe(true);
  await launch('singlePost');
  await pass(HOUR_MS);

  expect([allReports(), incidents()]).toEqual([[], []]);
  expect(device.files.full.size + device.files.small.size).toBe(0);
});

test.each([
  ['in flight', 'hang'],
  ['once submitted', 'answer'],
])('a report cannot be deleted %s', async (_, treatment) => {
  const key = await reportMeeting(treatment);

  expect(await finish(deleteReport(key))).toBe(false);
  expect(allReports()).toHaveLength(1);
});

test.each([
  ['loseReply', true],
  ['hang', true],
  [{ status: 422 }, false],
])('after %j and a kill, whether it may have arrived is %s', async (treatment, mayHaveArrived) => {
  const key = await reportMeeting(treatment);
  device.isAlive = false;
  setOnline(false);
  await launch('singlePost');

  expect(reportWithKey(key).unanswered > 0).toBe(mayHaveArrived);
});

test('hiding lasts through a launch, and can be undone', async () => {
  const key = await reportMeeting('answer');
  for (const isHidden of [true, false]) {
    setHidden(key, isHidden);
    await pass(SECOND_MS);
    await launch('singlePost');
    expect(reportWithKey(key).isHidden).toBe(isHidden);
  }
});
