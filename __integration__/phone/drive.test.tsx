import { Platform } from 'react-native';
import {
  drive,
  find,
  findText,
  fixAt,
  isGpsOn,
  launch,
  leaveApp,
  plan,
  returnToApp,
  settle,
  shows,
  startWithoutScreen,
  tap,
  until,
} from '../../testing/phone/app';
import { passTime } from '../../testing/phone/clock';
import { endCall, isMusicLowered } from '../../testing/phone/fakes/audio';
import { freshPhoneEachTest } from '../../testing/phone/freshPhoneEachTest';
import { phone } from '../../testing/phone/phone';
import { besideKm, courseAtKm, FIRST } from '../../testing/roads';

const standIn = freshPhoneEachTest();
const FAR = 'Accident reported, 3 kilometres ahead.';
const FAR_IN_HINDI = '3 किलोमीटर आगे, दुर्घटना की खबर है।';

const sentences = () => phone.heard.flatMap(({ text }) => text ?? []);
const report = (chainageKm) => standIn.addIncident({ type: 'ACCIDENT', direction: 'UP', chainageKm });

afterEach(async () => {
  for (const { id, status } of await standIn.incidents())
    if (status !== 'RESOLVED') await standIn.setStatus(id, 'RESOLVED');
});

async function passKm(km, afterSeconds = 5) {
  passTime(afterSeconds * 1000);
  await fixAt(km, 90, courseAtKm(km));
  await settle();
}

async function tapStart() {
  await tap('plan-drive');
  await until(() => expect([isGpsOn(), phone.prompts.at(-1)]).toEqual([true, 'notifications']));
  await fixAt(50);
}

async function start(trip = []) {
  await launch();
  await plan(...trip);
  await tapStart();
}

async function startWithAlways(trip = []) {
  await start(trip);
  await tap('drive-background', 'confirm');
  await until(() => expect(phone.drivingTask).toBeDefined());
  await passKm(50);
  phone.heard = [];
}

test('killed and reopened, it comes back on screen, keeps the display on and repeats nothing', async () => {
  await report(53);
  await start();
  await passKm(50.1);
  await until(() => expect(sentences()).toContain(FAR));
  phone.awakeTags.clear();

  await launch();
  await find('drive-stop');
  await until(() => expect([isGpsOn(), phone.awakeTags.size]).toEqual([true, 1]));
  await passKm(50.3);
  await shows('drive-hazard-distance', '2.7 km');
  await passKm(52.4, 80);
  expect(sentences().filter((text) => /Accident/.test(text))).toEqual([
    FAR,
    'Accident reported, 600 metres ahead.',
  ]);

  await tap('drive-stop');
  await until(() =>
    expect([isGpsOn(), phone.awakeTags.size, phone.storage.has('drive')]).toEqual([false, 0, false]),
  );
});

test('with no exit and no list on show, it still warns of an accident that has been open for seven hours', async () => {
  await standIn.setStatus((await report(53)).id, 'TEAM_DISPATCHED');
  passTime(7 * 3_600_000);
  await launch();
  await tapStart();
  await passKm(50.1);
  await until(() => expect(sentences()).toContain('Accident, 3 kilometres ahead.'));
});

test('with the screen locked it hears news and speaks it before each task ends, in a new process each time', async () => {
  await startWithAlways([FIRST, 'channapatna']);
  leaveApp();
  await report(53.4);
  for (const [km, seconds] of [
    [50.6, 21],
    [50.7, 4],
    [52.8, 80],
    [52.9, 4],
    [64.4, 400],
  ]) {
    await startWithoutScreen();
    passTime(seconds * 1000);
    await fixAt(km, 90, courseAtKm(km));
    expect(isMusicLowered()).toBe(false);
  }
  await startWithoutScreen();
  passTime(20_000);
  await fixAt(besideKm(64.9, 300), 40);

  expect(sentences()).toEqual([
    FAR,
    'Accident reported, 600 metres ahead.',
    'In 600 metres, take the exit for Channapatna.',
    'Drive ended.',
  ]);
  expect(phone.heard.filter(({ overlaps, isOverMusic }) => overlaps || isOverMusic)).toEqual([]);
  await until(() => expect([phone.drivingTask, phone.storage.has('drive')]).toEqual([undefined, false]));
});

test('with the screen locked, a week’s list that is slow to come holds up no fresh warning', async () => {
  let letWeekCome;
  const week = new Promise((resolve) => (letWeekCome = resolve));
  const isForWeek = (url) => Date.parse(new URL(url).searchParams.get('since')) < Date.now() - 86_400_000;
  phone.beforeReply = ({ url }) => isForWeek(url) && week;
  await startWithAlways();
  leaveApp();
  await settle();

  const waitingForWeek = passKm(50.05, 2);
  await settle();
  await report(53.5);
  await passKm(50.55, 21);
  expect(sentences()).toEqual([FAR]);
  letWeekCome();
  await waitingForWeek;
});

test('behind other apps it asks every 20 s, and a speed alert waits for the sentence before it', async () => {
  await launch();
  await tap('tab-alerts');
  (await find('alerts-switch')).props.onChange({ nativeEvent: { value: true } });
  await until(() => expect(phone.prompts).toContain('notifications'));
  await startWithAlways();
  leaveApp();
  await settle();
  phone.requests = [];
  await report(53.1);
  await drive({ fromKm: 50, speedKmh: 90, seconds: 41 });
  expect(phone.requests.filter(({ url }) => url.includes('since='))).toHaveLength(2);
  expect(sentences()).toEqual([expect.stringMatching(/^Accident reported/)]);

  phone.heard = [];
  returnToApp();
  await until(() => expect(isGpsOn()).toBe(true));
  let endSentence;
  phone.whileSpeaking = () => new Promise((resolve) => (endSentence = resolve));
  await passKm(52.55, 60);
  await drive({ fromKm: 52.55, speedKmh: 130, seconds: 7 });
  await until(() => expect(phone.vibrations).toBe(1));
  endSentence();
  await until(() =>
    expect(phone.heard).toMatchObject([
      { clip: 'chime' },
      { text: /600/ },
      { clip: 'speedAlert', overlaps: false },
    ]),
  );
  await until(() => expect(isMusicLowered()).toBe(false));
});

test('without "always" it is silent behind other apps, and says so until the user is back', async () => {
  await report(54);
  await start();
  await passKm(50.1);
  leaveApp();
  await passKm(51.5, 50);
  expect([phone.drivingTask, sentences()]).toEqual([undefined, ['Warnings are on.']]);
  expect(phone.shade).toMatchObject([{ title: 'Drive warnings are paused' }]);
  returnToApp();
  await until(() => expect(phone.shade).toEqual([]));
});

test('off the road with the screen locked, it ends itself and GPS, and says so', async () => {
  await startWithAlways();
  leaveApp();
  for (let minutes = 0; phone.drivingTask && minutes < 12; minutes += 3) {
    await startWithoutScreen();
    passTime(3 * 60_000);
    await fixAt(besideKm(50, 3_000), 40);
  }
  expect([phone.drivingTask, phone.shade]).toMatchObject([undefined, [{ title: 'Drive ended' }]]);
  await until(() => expect(phone.storage.has('drive')).toBe(false));
});

test('a warning during a call is spoken or else notified, and the music is back after the call', async () => {
  await report(53.2);
  await startWithAlways();
  leaveApp();
  phone.isOnCall = true;
  await passKm(50.3, 21);
  expect([...sentences(), ...phone.notified.map(({ body }) => body)]).toEqual([FAR]);
  endCall();
  await passKm(50.5, 6);
  expect(isMusicLowered()).toBe(false);
});

test('in Hindi a warning is spoken in Hindi, else in English, else it is the tone and a notification', async () => {
  const inEnglish = { text: FAR, voice: Platform.OS === 'ios' ? 'en-IN' : 'en-US' };
  const cases = [
    ['a Hindi voice', () => undefined, [{ text: FAR_IN_HINDI, voice: 'hi-IN' }]],
    ['one that never starts', () => phone.brokenVoices.push('hi-IN'), [inEnglish]],
    ['none for Hindi', () => phone.voices.pop(), [inEnglish]],
    ['an engine that was shut down', () => (phone.process.isSpeechShutDown = true), []],
    ['no voice at all', () => (phone.voices = []), []],
  ];
  phone.language = 'hi';
  for (const index of cases.keys()) await report(55 + 4 * index);
  await startWithAlways();
  leaveApp();

  for (const [index, [what, change, spoken]] of cases.entries()) {
    await startWithoutScreen();
    change();
    Object.assign(phone, { heard: [], notified: [] });
    await passKm(52.1 + 4 * index, 150);
    const notified = spoken.length > 0 ? [] : [{ body: FAR_IN_HINDI, sound: false }];
    expect([what, phone.heard, phone.notified, isMusicLowered()]).toMatchObject([
      what,
      [{ clip: 'chime' }, ...spoken],
      notified,
      false,
    ]);
  }
});

test('Mute cuts the sentence short, and with no voice a plaza’s notification never replaces an accident’s', async () => {
  for (const km of [53.2, 116]) await report(km);
  await start();
  phone.whileSpeaking = () => new Promise(() => undefined);
  await passKm(50.1);
  expect(isMusicLowered()).toBe(true);
  await tap('drive-mute');
  await until(() => expect(isMusicLowered()).toBe(false));
  await passKm(50.3);
  expect(sentences()).toEqual(['Warnings are on.']);

  phone.voices = [];
  await tap('drive-mute');
  await passKm(52.7, 90);
  await findText('No voice: tones only');

  await passKm(114, 2_400);
  await until(() => {
    expect(phone.shade.map(({ body }) => body).sort()).toEqual([
      'Accident reported, 2 kilometres ahead.',
      expect.stringMatching(/^Gananguru toll plaza/),
    ]);
  });
});
