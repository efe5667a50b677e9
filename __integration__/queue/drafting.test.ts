import { fillForm, finish, launch, newPhone, photosOf, picked } from './fakes/phone';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { addPhotos, makeRoomForPhotos, removePhoto } from '@/core/drafting/draftPhotos';
import {
  discardDraft,
  editDraft,
  keepThereAndThen,
  moveDraftTo,
  placeDraftByGps,
  restartHereAndNow,
} from '@/core/drafting/editDraft';
import { submitDraft } from '@/core/drafting/submitDraft';
import { currentDraft, useDraft } from '@/stores/draft';
import { allReports } from '@/stores/myReports';
import { usePosition } from '@/stores/position';
import { acceptFixes, forgetReadings, setSignal } from '@/core/position/readings';
import { currentRoad, lineOf } from '@/stores/reference';
import { pointAtKm } from '../../testing/roads';
import { incidents } from './fakes/backend';
import { pass } from './fakes/clock';
import { device } from './fakes/device';

function gpsGives(km, { way = 1, ageMs = 0, accuracyM = 5, hasCourse = true } = {}) {
  const point = pointAtKm(km);
  const courseDeg = hasCourse
    ? (lineOf(currentRoad()).snap(point).bearing + (way < 0 ? 540 : 360)) % 360
    : null;
  usePosition.setState({ permission: 'granted' });
  acceptFixes([{ ...point, accuracyM, speedMps: 25, courseDeg, timestamp: Date.now() - ageMs }]);
}

async function submitted() {
  await finish(submitDraft());
  await pass(5 * SECOND_MS);
  return incidents()[0];
}

const keptPhotos = () => currentDraft().photos.map((name) => device.files.full.get(name));
let stopFollowing;

beforeEach(async () => {
  await newPhone();
  await launch('textFirst');
  forgetReadings();
  stopFollowing = placeDraftByGps();
});
afterEach(() => stopFollowing());

describe('the place', () => {
  test('a form finished 3 km on has the time, place and direction of its start', async () => {
    const observedAt = new Date().toISOString();
    gpsGives(50);
    await finish(editDraft({ type: 'FIRE' }));
    await pass(2 * MINUTE_MS);
    gpsGives(53, { way: -1 });
    await finish(editDraft({ description: 'smoke' }));

    expect(await submitted()).toMatchObject({ chainageKm: '50', direction: 'UP', observedAt });
  });

  test('an old or coarse fix is passed over for the first usable one', async () => {
    gpsGives(40, { ageMs: 10 * MINUTE_MS });
    await finish(editDraft({ type: 'FIRE' }));
    gpsGives(45, { accuracyM: 2_000 });
    gpsGives(50);
    gpsGives(51);

    expect(await submitted()).toMatchObject({ chainageKm: '50' });
  });

  test('a direction that comes with the next fix fills the blank, even after Submit is tapped', async () => {
    gpsGives(50, { hasCourse: false });
    await finish(editDraft({ type: 'FIRE' }));
    setTimeout(() => gpsGives(50.025, { hasCourse: false }), SECOND_MS);

    expect(await submitted()).toMatchObject({ chainageKm: '50', direction: 'UP' });
  });

  test('Submit waits no longer for a direction once the app has left, since its timers may stop', async () => {
    gpsGives(50, { hasCourse: false });
    await finish(editDraft({ type: 'FIRE' }));
    void submitDraft();
    await pass(100);
    setSignal({ signal: 'off' });
    await pass(100);

    expect(allReports()).toHaveLength(1);
  });

  test('a direction from after a gap in the fixes does not', async () => {
    gpsGives(50, { hasCourse: false });
    await finish(editDraft({ type: 'FIRE' }));
    await pass(2 * MINUTE_MS);
    gpsGives(52, { way: -1 });

    expect((await submitted()).direction).toBeUndefined();
  });

  test('a form that is empty, or emptied again, holds no place', async () => {
    gpsGives(30);
    await finish(editDraft({ description: 'a' }));
    await finish(editDraft({ description: '' }));
    await finish(addPhotos([picked('bill.pdf')]));
    makeRoomForPhotos();
    await pass(25 * MINUTE_MS);
    gpsGives(70);
    const observedAt = new Date().toISOString();
    await finish(editDraft({ type: 'ACCIDENT' }));

    expect(await submitted()).toMatchObject({ chainageKm: '70', observedAt });
  });

  test.each([
    [keepThereAndThen, '30'],
    [restartHereAndNow, '70'],
  ])('a draft that was left is not sent, even after more typing, until %p', async (answer, chainageKm) => {
    gpsGives(30);
    await finish(editDraft({ type: 'FIRE' }));
    await pass(25 * MINUTE_MS);
    gpsGives(70);
    await finish(editDraft({ description: 'smoke' }));
    expect(await submitted()).toBeUndefined();

    answer();
    expect(await submitted()).toMatchObject({ chainageKm, description: 'smoke' });
  });

  test('a place set by hand is not moved by GPS', async () => {
    moveDraftTo(pointAtKm(60));
    gpsGives(50);
    await finish(editDraft({ type: 'FIRE' }));

    expect(await submitted()).toMatchObject({ chainageKm: '60' });
  });

  test('Submit waits for a fix that is on its way, and for a photo picked meanwhile', async () => {
    usePosition.setState({ permission: 'granted', signal: 'searching' });
    await finish(editDraft({ type: 'FIRE' }));
    setTimeout(() => (void addPhotos([picked('late')]), gpsGives(50)), 3 * SECOND_MS);

    expect(await submitted()).toMatchObject({ chainageKm: '50', photos: ['late'] });
  });

  test('without one, nothing is sent', async () => {
    usePosition.setState({ permission: 'denied' });
    await finish(editDraft({ type: 'FIRE' }));

    expect(await submitted()).toBeUndefined();
    expect(useDraft.getState().problem).toEqual({ reason: 'faults' });
  });

  test('off the road, absent fields are left out of the request', async () => {
    await finish(editDraft({ type: 'FIRE', point: { lat: 13.5, lng: 77 }, direction: 'UP' }));

    expect(Object.keys(await submitted()).filter((field) => /chainage|direction|phone/i.test(field))).toEqual(
      [],
    );
  });
});

describe('photos', () => {
  test('killed behind the camera, the draft returns with its place and photos', async () => {
    gpsGives(50);
    await finish(addPhotos([picked('first')]));
    expect(makeRoomForPhotos()).toBe(3);
    const draft = currentDraft();
    await pass(SECOND_MS);
    await launch('textFirst');

    expect(currentDraft()).toEqual({ ...draft, point: pointAtKm(50) });
    expect(keptPhotos()).toEqual(['first']);
  });

  test('of five picked at once four are kept, and the form says why', async () => {
    await fillForm('crash', 5);

    expect(keptPhotos()).toEqual(photosOf('crash', 4));
    expect(useDraft.getState().photoProblems).toEqual([{ reason: 'tooMany' }]);
    expect(makeRoomForPhotos()).toBe(0);
  });

  test('a file that is no photo, or too large, is refused by name and the rest are kept', async () => {
    await finish(
      addPhotos([picked('bill.pdf'), { ...picked('huge'), fileSize: 50_000_001 }, picked('good')]),
    );

    expect(keptPhotos()).toEqual(['good']);
    expect(useDraft.getState().photoProblems).toEqual([
      { reason: 'notAPhoto', fileName: 'bill.pdf' },
      { reason: 'tooLarge', fileName: 'huge' },
    ]);
  });

  test('Submit takes the photos that are still being prepared, from every pick', async () => {
    await fillForm('crash');
    void addPhotos([picked('first')]);
    void addPhotos([picked('second')]);

    expect((await submitted()).photos).toEqual(['first', 'second']);
  });

  test('a removal can be undone, into the same place in the row', async () => {
    await fillForm('crash', 3);
    const undo = await finish(removePhoto(currentDraft().photos[1]));
    undo();
    await pass(MINUTE_MS);

    expect(keptPhotos()).toEqual(photosOf('crash', 3));
  });

  test('removing one, or discarding the draft while one is being prepared, leaves no file', async () => {
    await fillForm('crash', 2);
    await finish(removePhoto(currentDraft().photos[0]));
    await pass(MINUTE_MS);
    expect([...device.files.full.values()]).toEqual(['crash photo 2']);

    await finish(Promise.all([addPhotos([picked('late')]), discardDraft()]));
    expect(currentDraft()).toBeUndefined();
    expect(device.files.full.size + device.files.small.size).toBe(0);
  });
});
