import { Buffer } from 'node:buffer';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  choose,
  fillReport,
  find,
  findText,
  launch,
  plan,
  setConnected,
  settle,
  shows,
  showsCount,
  tap,
  tapText,
  type,
  until,
} from '../../testing/phone/app';
import { setClock } from '../../testing/phone/clock';
import { filesIn } from '../../testing/phone/fakes/fileSystem';
import { freshPhoneEachTest } from '../../testing/phone/freshPhoneEachTest';
import { phone } from '../../testing/phone/phone';
import { drawnPhoto } from '../../testing/photos';

// The first test writes the newest when run with RECORD_STORED_DATA=1. A release that changes a format adds
// one, and leaves the others as they are, since phones will still hold them.
const FIXTURES = ['format-1.json', 'format-2.json'];
const NEWEST = FIXTURES.at(-1);
const pathOf = (fixture) => join(__dirname, '../../testing/fixtures/phone', fixture);

const standIn = freshPhoneEachTest();
const readFixture = (fixture = NEWEST) => JSON.parse(readFileSync(pathOf(fixture), 'utf8'));
const showsLocalPhoto = async (testId) => {
  const tile = await find(testId);
  await until(() => expect(tile.findAllByType('ExpoImage')[0]?.props.source).toMatch(/^file:/));
};

const storedData = () => ({
  recordedAt: Date.now(),
  storage: Object.fromEntries([...phone.storage].sort()),
  files: Object.fromEntries(
    [...phone.files]
      .filter(([path]) => !path.includes('report-bodies'))
      .map(([path, bytes]) => [path, bytes && Buffer.from(bytes).toString('base64')]),
  ),
});

function restore({ recordedAt, storage, files }) {
  setClock(recordedAt);
  phone.storage = new Map(Object.entries(storage));
  phone.files = new Map(
    Object.entries(files).map(([path, text]) => [path, text && Buffer.from(text, 'base64')]),
  );
  phone.isConnected = false;
}

/** Each key's kind and version, and each file's folder. */
const formatsIn = ({ storage, files }) =>
  [
    ...Object.entries(storage).map(
      ([key, text]) =>
        `${key.replace(/^report:.*/, 'report').replace(/^road:[^:]+/, 'road')} ${JSON.parse(text).version}`,
    ),
    ...Object.keys(files).flatMap((path) => (files[path] ? path.replace(/[^/]+$/, '') : [])),
  ].sort();

async function tryEveryFeature() {
  const photo = await drawnPhoto({ width: 48, height: 36 }).toBuffer();
  async function submit(incidentType, outcome) {
    await fillReport(incidentType, [photo]);
    await tap('report-submit');
    await find(outcome);
  }
  await standIn.addIncident({ type: 'ANIMAL', chainageKm: 52.4, description: 'Cattle on the road' });
  await standIn.setNotices([
    { id: 'fog', title: 'Fog near Mandya', body: 'Slow down.', validUntil: '2099-01-01T00:00:00Z' },
  ]);

  await launch();
  await plan();
  await tap('plan-save', 'settings-open');
  await choose('settings-units', 'miles');
  await tap('back', 'tab-alerts');
  await find('notice-row');

  await submit('BREAKDOWN', 'report-ref');
  await until(() => expect(filesIn('documents')).toEqual([]));
  await standIn.setStatus((await standIn.incidents())[0].id, 'TEAM_DISPATCHED', 'Crane on its way');
  await tap('report-done', 'history-refresh');
  await shows('incident-status', 'Team dispatched');
  await tap('history-all', 'history-refresh');
  await showsCount('incident-row', 2);
  await tapText('Submitted');
  await shows('incident-description', 'Cattle on the road');
  await tap('back');

  await standIn.setFaults({ mode: 'refuse', only: 'reports' });
  await submit('OTHER', 'report-refused');
  await tap('report-done');
  setConnected(false);
  await submit('FIRE', 'report-queued');
  await tap('report-write', 'message-phrase-shoulder');
  await find('message-row');
  await type('message-text', 'Red truck');
  await tap('back');

  await fillReport('ACCIDENT', [photo]);
  await type('report-description', 'Two cars, left lane');
  await type('report-phone', '90000 00000');
  await tap('tab-plan', 'plan-drive', 'drive-mute');
  await settle();
}

test('the fixture holds every kind of thing that this release stores, at its present version', async () => {
  await tryEveryFeature();
  if (process.env.RECORD_STORED_DATA)
    writeFileSync(pathOf(NEWEST), `${JSON.stringify(storedData(), null, 2)}\n`);
  expect(formatsIn(storedData())).toEqual(formatsIn(readFixture()));
});

test.each(FIXTURES)(
  '%s opens whole offline, and its queued report then goes under its install ID',
  async (name) => {
    const fixture = readFixture(name);
    restore(fixture);
    await launch();
    if (fixture.storage.drive) {
      await shows('drive-exit-name', 'Exit: Mysuru');
      await shows('drive-note', 'Voice is muted');
      await tap('drive-stop');
    }
    await shows('plan-distance', '72.4 mi');
    await shows('plan-toll', '₹355');
    await find('saved-trip');

    await tap('tab-alerts');
    await shows('notice-row', /Fog near Mandya/);

    await tap('tab-report');
    expect(await find('report-description')).toHaveDisplayValue('Two cars, left lane');
    expect(await find('report-phone')).toHaveDisplayValue('90000 00000');
    await shows('report-place', /km 84\.0/);
    await showsLocalPhoto('report-photo');

    await tap('tab-history');
    await shows('incident-status', 'Queued', 'Not sent', 'Team dispatched');
    await tapText('Team dispatched');
    await shows('incident-note', /Crane on its way/);
    await showsLocalPhoto('incident-photo');
    await tap('back', 'history-all');
    await showsCount('incident-row', 2);
    await tapText('Submitted');
    await shows('incident-description', 'Cattle on the road');
    expect(storedData().files).toEqual(fixture.files);

    setConnected(true);
    await until(async () =>
      expect((await standIn.incidents())[0]).toMatchObject({
        type: 'FIRE',
        installId: JSON.parse(fixture.storage.installId).data,
        photoUrls: [expect.any(String)],
      }),
    );
  },
);

test('a waiting message, and one that was being typed, open with their report', async () => {
  restore(readFixture());
  await launch();
  await tap('tab-history');
  await tapText('Queued');
  await shows('message-row', /We are on the shoulder/);
  expect(await find('message-text')).toHaveDisplayValue('Red truck');
});

test('data from a newer version is left untouched, and the app still works', async () => {
  const fixture = readFixture();
  const asNewer = ([key, text]) =>
    key.startsWith('cache:')
      ? [key.replace(/\d+$/, '99'), text]
      : [key, JSON.stringify({ ...JSON.parse(text), version: 99 })];
  const newer = { ...fixture, storage: Object.fromEntries(Object.entries(fixture.storage).map(asNewer)) };
  restore(newer);
  phone.isConnected = true;

  await launch();
  await plan();
  await shows('plan-distance', '116.6 km');
  await tap('plan-drive', 'drive-stop');
  await tap('settings-open');
  await choose('settings-units', 'miles');
  await tap('back');
  await fillReport('ANIMAL');
  await tap('report-submit');
  await find('report-ref');
  await tap('report-done');
  await findText("3 saved reports couldn't be opened");
  await launch();
  await settle();
  expect(storedData()).toMatchObject({ storage: newer.storage, files: newer.files });
});
