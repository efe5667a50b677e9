import {
  BACKEND_KINDS,
  fillForm,
  finish,
  launch,
  learnBackend,
  newPhone,
  photosOf,
  report,
  setOnline,
} from './fakes/phone';
import { shownStatusOf } from '@/domain/outbox/ownReport';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { submitDraft } from '@/core/drafting/submitDraft';
import { sendNow } from '@/core/outbox/reportActions';
import { allReports, reportWithKey } from '@/stores/myReports';
import { backend, incidents, requestsOf, treatUploads } from './fakes/backend';
import { pass } from './fakes/clock';
import { device } from './fakes/device';

const photoStates = (key) => reportWithKey(key).photos.map(({ state }) => state);
const uploads = () =>
  requestsOf('post', 'photo').map(({ fields, photos }) => fields?.description ?? photos[0].content);

beforeEach(newPhone);

describe.each(BACKEND_KINDS)('with a %s backend', (kind) => {
  beforeEach(() => launch(kind));

  test('a report is on disk before any request, and keeps only small copies once delivered', async () => {
    const onDiskAtRequest = [];
    backend.treats = (request) => {
      if (request.kind === 'post')
        onDiskAtRequest.push(device.storage.has(`report:${request.key}`), device.files.full.size);
      return 'answer';
    };
    const key = await report('crash', 2);
    await pass(SECOND_MS);

    expect(onDiskAtRequest).toEqual([true, 2]);
    expect(photoStates(key)).toEqual(['sent', 'sent']);
    expect([device.files.full.size, device.files.small.size]).toEqual([0, 2]);
  });

  test('after a lost reply the same key gives one incident, with its first reference', async () => {
    treatUploads('loseReply');
    const key = await report('crash', 2);
    await pass(MINUTE_MS);

    expect(requestsOf('post').map((post) => post.key)).toEqual([key, key]);
    expect(incidents()).toMatchObject([{ ref: 'R1', photos: photosOf('crash', 2) }]);
    expect(reportWithKey(key).receipt.ref).toBe('R1');
  });

  test('a double tap makes one record, and a reconnect, Send now and the timer one request', async () => {
    treatUploads({ status: 500 }, 'hang');
    await fillForm('crash', 1);
    const [key, second] = await finish(Promise.all([submitDraft(), submitDraft()]));
    await pass(SECOND_MS);
    setOnline(false);
    setTimeout(
      () => (setOnline(true), sendNow(key), sendNow(key)),
      reportWithKey(key).wait.until - Date.now(),
    );
    await pass(40 * SECOND_MS);

    expect(second).toBeUndefined();
    expect(allReports()).toHaveLength(1);
    expect(requestsOf('post').map(({ state }) => state)).toEqual(['ended', 'open']);
  });

  test.each(['html', 'cutOff', { status: 200, message: 'ok' }, { status: 302 }])(
    'after the reply %j it stays QUEUED, with its photos',
    async (treatment) => {
      treatUploads(treatment);
      const key = await report('crash', 2);
      await pass(10 * SECOND_MS);
      expect(shownStatusOf(reportWithKey(key))).toBe('QUEUED');
      expect(device.files.full.size).toBe(2);

      await pass(MINUTE_MS);
      expect(incidents()).toMatchObject([{ photos: photosOf('crash', 2) }]);
    },
  );

  test('the photos arrive after the OS empties the cache; one that is gone is marked, and the rest go', async () => {
    setOnline(false);
    const key = await report('crash', 3);
    device.files.small.clear();
    device.files.full.delete(reportWithKey(key).photos[1].name);
    await launch(kind);
    setOnline(true);
    await pass(5 * SECOND_MS);

    expect(incidents()[0].photos.filter(Boolean)).toEqual(['crash photo 1', 'crash photo 3']);
    expect(photoStates(key)).toEqual(['sent', 'lost', 'sent']);
  });

  test('a report that keeps failing does not hold up the next', async () => {
    backend.treats = ({ fields }) => (fields?.description === 'first' ? { status: 500 } : 'answer');
    await report('first', 1);
    await report('second', 1);
    await pass(5 * SECOND_MS);

    expect(incidents()).toMatchObject([{ description: 'second', photos: ['second photo 1'] }]);
  });

  test('every upload carries the one install ID, across launches', async () => {
    await report('first', 1);
    await launch(kind);
    await report('second', 1);
    await pass(5 * SECOND_MS);

    const ids = requestsOf('post', 'photo').map(({ headers }) => headers['X-Install-Id']);
    expect([...new Set(ids)]).toEqual([expect.any(String)]);
  });
});

describe('text first', () => {
  beforeEach(() => launch('textFirst'));

  test('all waiting texts go before any photo, oldest first', async () => {
    setOnline(false);
    await report('first', 2);
    await report('second', 1);
    setOnline(true);
    await pass(5 * SECOND_MS);

    expect(uploads()).toEqual(['first', 'second', 'first photo 1', 'first photo 2', 'second photo 1']);
    expect(requestsOf('post').flatMap(({ photos }) => photos)).toEqual([]);
  });

  test('a new text overtakes a photo that is uploading, which then goes again', async () => {
    backend.kbitPerSecond = 50;
    await report('first', 1);
    await pass(10 * SECOND_MS);
    const key = await report('second');
    await pass(SECOND_MS);
    expect(shownStatusOf(reportWithKey(key))).toBe('SUBMITTED');

    await pass(MINUTE_MS);
    expect(uploads()).toEqual(['first', 'first photo 1', 'second', 'first photo 1']);
    expect(incidents()[0].photos).toEqual(['first photo 1']);
  });

  test.each([
    [{ status: 413 }, 'refused'],
    [{ status: 500 }, 'sent'],
    ['html', 'sent'],
    ['loseReply', 'sent'],
  ])('a photo that meets %j ends as %s, and never undoes the report', async (treatment, state) => {
    treatUploads('answer', treatment);
    const key = await report('crash', 2);
    await pass(SECOND_MS);
    expect(shownStatusOf(reportWithKey(key))).toBe('SUBMITTED');

    await pass(MINUTE_MS);
    expect(photoStates(key)).toEqual([state, 'sent']);
    expect(incidents()[0].photos.includes('crash photo 1')).toBe(state === 'sent');
  });

  test.each([false, true])(
    'photos follow a text whose reply was lost, at a launch with no reference data (storage full: %s)',
    async (isFull) => {
      setOnline(false);
      await report('crash', 2);
      device.storageFails = (method) => isFull && method === 'setItem';
      treatUploads('loseReply');
      setOnline(true);
      await pass(5 * SECOND_MS);
      device.storageFails = () => false;
      await launch(undefined);
      await pass(5 * SECOND_MS);

      expect(incidents()).toMatchObject([{ photos: photosOf('crash', 2) }]);
    },
  );

  test('a single POST whose reply was lost is not doubled when the backend turns out to take photos apart', async () => {
    learnBackend(undefined);
    treatUploads('loseReply');
    await report('crash', 2);
    await pass(5 * SECOND_MS);
    learnBackend('textFirst');
    await pass(MINUTE_MS);

    expect(incidents()).toMatchObject([{ photos: photosOf('crash', 2) }]);
  });
});
