import { fillForm, finish, launch, newPhone, photosOf, picked } from './fakes/phone';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { addPhotos, makeRoomForPhotos, removePhoto } from '@/core/drafting/draftPhotos';
import { discardDraft, editDraft, followFirstFix, moveDraftTo } from '@/core/drafting/editDraft';
import { submitDraft } from '@/core/drafting/submitDraft';
import { currentDraft, useDraft } from '@/stores/draft';
import { usePosition } from '@/stores/position';
import { pointAtKm } from '../../testing/roads';
import { incidents } from './fakes/backend';
import { pass } from './fakes/clock';
import { device } from './fakes/device';

function gpsGives(km, { direction = 'UP', ageMs = 0, accuracyM = 5 } = {}) {
  const takenAt = Date.now() - ageMs;
  const fix = { ...pointAtKm(km), accuracyM, speedMps: 20, timestamp: takenAt };
  usePosition.setState({ permission: 'granted', signal: 'live', reading: { fix, takenAt, direction } });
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
  stopFollowing = followFirstFix();
});
afterEach(() => stopFollowing());

describe('the place', () => {
  test('Q18: a form finished 3 km on has the time, place and direction of its start', async () => {
    const observedAt = new Date().toISOString();
    gpsGives(50);
    await finish(editDraft({ type: 'FIRE' }));
    await pass(2 * MINUTE_MS);
    gpsGives(53, { direction: 'DOWN' });
    await finish(editDraft({ description: 'smoke' }));

    expect(await submitted()).toMatchObject({ chainageKm: '50', direction: 'UP', observedAt });
  });

  test('Q19: an old or coarse fix is passed over for the first usable one', async () => {
    gpsGives(40, { ageMs: 10 * MINUTE_MS });
    await finish(editDraft({ type: 'FIRE' }));
    gpsGives(45, { accuracyM: 2_000 });
    gpsGives(50);
    gpsGives(51);

    expect(await submitted()).toMatchObject({ chainageKm: '50' });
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
    expect(useDraft.getState().setback).toEqual({ reason: 'faults' });
  });

  test('Q20: off the road, absent fields are left out of the request', async () => {
    await finish(editDraft({ type: 'FIRE', point: { lat: 13.5, lng: 77 }, direction: 'UP' }));

    expect(Object.keys(await submitted()).filter((field) => /chainage|direction|phone/i.test(field))).toEqual(
      [],
    );
  });
});

describe('photos', () => {
  test('Q14: killed behind the camera, the draft returns with its place and photos', async () => {
    gpsGives(50);
    await finish(addPhotos([picked('first')]));
    expect(makeRoomForPhotos()).toBe(3);
    const draft = currentDraft();
    await pass(SECOND_MS);
    await launch('textFirst');

    expect(currentDraft()).toEqual({ ...draft, point: pointAtKm(50) });
    expect(keptPhotos()).toEqual(['first']);
  });

  test('Q16: of five picked at once four are kept, and the form says why', async () => {
    await fillForm('crash', 5);

    expect(keptPhotos()).toEqual(photosOf('crash', 4));
    expect(useDraft.getState().photoProblems).toEqual([{ reason: 'tooMany' }]);
    expect(makeRoomForPhotos()).toBe(0);
  });

  test('Q16: a file that is no photo, or too large, is refused by name and the rest are kept', async () => {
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

  test('removing one, or discarding the draft while one is being prepared, leaves no file', async () => {
    await fillForm('crash', 2);
    await finish(removePhoto(currentDraft().photos[0]));
    expect([...device.files.full.values()]).toEqual(['crash photo 2']);

    await finish(Promise.all([addPhotos([picked('late')]), discardDraft()]));
    expect(currentDraft()).toBeUndefined();
    expect(device.files.full.size + device.files.small.size).toBe(0);
  });
});
