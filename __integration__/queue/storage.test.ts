import {
  BACKEND_KINDS,
  fillForm,
  finish,
  launch,
  newPhone,
  photosOf,
  report,
  setInFront,
  setOnline,
} from './fakes/phone';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { editDraft } from '@/core/drafting/editDraft';
import { submitDraft } from '@/core/drafting/submitDraft';
import { deleteReport } from '@/core/outbox/reportActions';
import { currentDraft, useDraft } from '@/stores/draft';
import { allReports, useMyReports } from '@/stores/myReports';
import { incidents, requestsOf, treatUploads } from './fakes/backend';
import { pass } from './fakes/clock';
import { device } from './fakes/device';

const fillStorage = () => (device.storageFails = (method) => method === 'setItem');
const descriptionsSent = () => incidents().map(({ description }) => description);
const NEWER = JSON.stringify({ version: 99, data: { shape: 'unknown' } });

beforeEach(async () => {
  await newPhone();
  await launch('textFirst');
});

describe('storage that is full', () => {
  test('offline, the report is not called saved and the form stays', async () => {
    setOnline(false);
    fillStorage();

    expect(await report('crash', 1)).toBeUndefined();
    expect(useDraft.getState()).toMatchObject({
      draft: { description: 'crash' },
      problem: { reason: 'noRoom' },
      isUnsaved: true,
    });
    expect([allReports(), requestsOf('post')]).toEqual([[], []]);
  });

  test.each(BACKEND_KINDS)(
    'online, it goes directly under one key, and the form stays until it has (%s)',
    async (kind) => {
      await launch(kind);
      fillStorage();
      treatUploads('loseReply');
      expect(await report('crash', 2)).toBeUndefined();
      expect(currentDraft().photos).toHaveLength(2);

      const key = await finish(submitDraft());
      expect(requestsOf('post').map((post) => post.key)).toEqual([key]);
      expect(incidents()).toMatchObject([{ photos: photosOf('crash', 2) }]);
      expect(allReports()).toMatchObject([{ receipt: { ref: 'R1' } }]);
      expect(currentDraft()).toBeUndefined();
    },
  );

  test('one write that gets through queues it, so that a kill costs none of its photos', async () => {
    await fillForm('crash', 2);
    device.storageFails = (method) =>
      method === 'setItem' && (allReports().length === 0 || requestsOf('post').length > 0);
    treatUploads('loseReply');
    expect(await finish(submitDraft())).toBeDefined();

    device.storageFails = () => false;
    await launch('textFirst');
    await pass(MINUTE_MS);
    expect(incidents()).toMatchObject([{ photos: photosOf('crash', 2) }]);
  });

  test.each(['loseReply', { status: 422 }])(
    'a form edited after a direct send met %j goes under a new key',
    async (treatment) => {
      fillStorage();
      treatUploads(treatment);
      await report('crash');
      await finish(editDraft({ description: 'crash, two hurt' }));
      await finish(submitDraft());

      expect(new Set(requestsOf('post').map((post) => post.key)).size).toBe(2);
      expect(descriptionsSent()).toContain('crash, two hurt');
    },
  );

  test('the cached feed gives way to a draft, and to a report', async () => {
    setOnline(false);
    device.storageFails = (method) => method === 'setItem' && device.storage.has('cache:feed');
    device.storage.set('cache:feed', '[]');
    await fillForm('crash');
    expect(device.storage.has('draft')).toBe(true);

    device.storage.set('cache:feed', '[]');
    expect(device.storage.has(`report:${await finish(submitDraft())}`)).toBe(true);
  });
});

describe('stored data that cannot be opened', () => {
  async function queueTwoReports() {
    setOnline(false);
    const key = await report('first', 1);
    await report('second', 1);
    device.isAlive = false;
    setOnline(true);
    return key;
  }

  test.each([
    ['cut off', '{"version":1,"data":{"key'],
    ['of the wrong shape', '{"version":1,"data":{"key":7}}'],
    ['from a newer release', NEWER],
  ])(
    'a report %s is listed as unopened and left alone, photos and all, and the other goes',
    async (_, text) => {
      const key = await queueTwoReports();
      device.storage.set(`report:${key}`, text);
      await launch('textFirst');
      await pass(MINUTE_MS);

      expect(descriptionsSent()).toEqual(['second']);
      expect(useMyReports.getState().unopenedKeys).toEqual([key]);
      expect(device.storage.get(`report:${key}`)).toBe(text);
      expect([...device.files.full.values()]).toEqual(['first photo 1']);
    },
  );

  test.each(['getItem', 'getAllKeys'])(
    'when %s throws the user is told, and all is sent once it works',
    async (failing) => {
      await queueTwoReports();
      device.storageFails = (method) => method === failing;
      await launch('textFirst');
      expect(useMyReports.getState().didReadFail).toBe(true);

      device.storageFails = () => false;
      setInFront(false);
      setInFront(true);
      await pass(MINUTE_MS);
      expect(incidents().map(({ photos }) => photos)).toEqual([['first photo 1'], ['second photo 1']]);
      expect(useMyReports.getState()).toMatchObject({ didReadFail: false, unopenedKeys: [] });
    },
  );

  test('a draft that may already be a report is not offered again while reports cannot be listed', async () => {
    setOnline(false);
    device.storageFails = (method) => method !== 'getItem' && method !== 'setItem';
    await report('crash');
    await launch('textFirst');

    expect(device.storage.has('draft')).toBe(true);
    expect(currentDraft()).toBeUndefined();
  });

  test.each(['draft', 'installId'])(
    "a newer release's %s is left untouched, and reports still go",
    async (key) => {
      device.storage.set(key, NEWER);
      await launch('textFirst');
      await report('crash', 1);
      await pass(SECOND_MS);

      expect(incidents()).toMatchObject([{ photos: ['crash photo 1'] }]);
      expect(device.storage.get(key)).toBe(NEWER);
    },
  );
});

test('the 51st unsent report is refused with its form intact, and goes in once there is room', async () => {
  setOnline(false);
  for (let number = 1; number <= 50; number++) await report(`report ${number}`);
  expect(await report('one more', 1)).toBeUndefined();
  expect(useDraft.getState().problem).toEqual({ reason: 'queueFull' });

  await finish(deleteReport(allReports()[0].key));
  await finish(submitDraft());
  setOnline(true);
  await pass(MINUTE_MS);
  expect(incidents()).toHaveLength(50);
  expect(incidents()[49].photos).toEqual(['one more photo 1']);
  expect(await report('sent ones do not count')).toBeDefined();
});
