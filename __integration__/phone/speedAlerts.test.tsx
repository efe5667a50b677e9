import { fireEvent } from '@testing-library/react-native/pure';
import { Platform, Switch } from 'react-native';
import {
  drive,
  find,
  findText,
  fixAt,
  isGpsOn,
  launch,
  leaveApp,
  returnToApp,
  screen,
  settle,
  shows,
  standAt,
  startWithoutScreen,
  tap,
  until,
} from '../../testing/phone/app';
import { passTime } from '../../testing/phone/clock';
import { endCall, isMusicLowered } from '../../testing/phone/fakes/audio';
import { freshPhoneEachTest } from '../../testing/phone/freshPhoneEachTest';
import { phone } from '../../testing/phone/phone';
import { besideKm, shippedRoad } from '../../testing/roads';

const standIn = freshPhoneEachTest();
const ALERT = { title: 'Slow down', body: 'You are at 130 km/h. The limit here is 120 km/h.' };

beforeEach(async () => {
  const road = shippedRoad();
  road.segments.forEach((segment) => (segment.speedLimitKmh.CAR = 120));
  await standIn.setRoad(road);
});

const tones = () => phone.heard.filter(({ clip }) => clip === 'speedAlert').length;
const setSwitch = async (isOn) => fireEvent(await find('alerts-switch'), 'valueChange', isOn);
const isSwitchOn = () => screen.UNSAFE_getByType(Switch).props.value;
const speed = (seconds, fromKm = 84) => drive({ fromKm, speedKmh: 130, seconds });

async function switchOn() {
  await launch();
  await tap('tab-alerts');
  await setSwitch(true);
  await until(() => expect(phone.prompts).toContain('notifications'));
  await until(() => expect(isGpsOn()).toBe(true));
  await settle();
}

async function switchOnWithAlways() {
  await switchOn();
  await tap('alerts-background', 'confirm');
  await findText(/only on screen for now/);
  await standAt(84);
  await findText(/Alerts also work behind other apps/);
}

describe('in front', () => {
  test('check 11: 130 on a 120 stretch alerts once, by tone and a notification with no banner, then waits 60 s', async () => {
    await switchOnWithAlways();
    let km = await speed(4);
    await shows('alerts-speed', '130 km/h');
    await shows('alerts-limit', '120 km/h');
    await tap('tab-plan');
    await settle();
    expect(tones()).toBe(0);

    km = await speed(2, km);
    await settle();
    expect(tones()).toBe(1);
    km = await speed(59, km);
    await settle();
    expect(tones()).toBe(1);
    expect(phone.notified).toMatchObject([{ ...ALERT, hasBanner: false, sound: false }]);
    expect(Object.values(phone.notified[0].data)).not.toContain(undefined);

    await speed(2, km);
    await settle();
    expect([tones(), phone.notified.length, phone.shade.length]).toEqual([2, 2, 1]);
    expect(phone.audioModes).toEqual([expect.objectContaining({ interruptionMode: 'duckOthers' })]);
  });

  test('with location refused the switch stays off, and says why', async () => {
    phone.answers.location = 'denied';
    await launch();
    await tap('tab-alerts');
    await setSwitch(true);
    await findText(/they need your location/);
    expect(isSwitchOn()).toBe(false);
  });

  test.each([
    ['on return', returnToApp],
    ['at the next launch', () => launch().then(() => tap('tab-alerts'))],
  ])('location revoked turns the switch, GPS and the task off %s', async (_when, comeBack) => {
    await switchOnWithAlways();
    leaveApp();
    Object.assign(phone.permissions, { location: 'denied', always: 'denied' });
    await comeBack();
    await findText(/they need your location/);
    await until(() => expect(phone.drivingTask).toBeUndefined());
    expect(isSwitchOn()).toBe(false);
    expect(isGpsOn()).toBe(false);
  });
});

describe('behind other apps', () => {
  test('check 11: the task plays the tone itself and vibrates, once, with no screen loaded and before it ends', async () => {
    await switchOnWithAlways();
    expect(phone.drivingTask.options).toMatchObject({ pausesUpdatesAutomatically: false });
    leaveApp();
    await startWithoutScreen();

    const km = await speed(6);
    expect([tones(), phone.vibrations, phone.notified]).toMatchObject([1, 1, [{ ...ALERT, sound: false }]]);
    await speed(59, km);
    expect([tones(), phone.notified.length]).toEqual([1, 1]);
    expect([...phone.channels.keys()]).toEqual(Platform.OS === 'android' ? ['report', 'driving'] : []);
  });

  test('with notifications refused the alert is the tone alone, in front and behind', async () => {
    phone.answers.notifications = 'denied';
    await switchOnWithAlways();
    const km = await speed(6);
    await settle();
    expect(tones()).toBe(1);

    leaveApp();
    await startWithoutScreen();
    await speed(6, km);
    expect([tones(), phone.notified.length]).toEqual([2, 0]);
  });

  test('the tone lowers the music and gives it back, and so does one that comes during a call', async () => {
    await switchOnWithAlways();
    leaveApp();
    await startWithoutScreen();
    let km = await speed(6);
    expect([phone.heard, isMusicLowered()]).toMatchObject([[{ isOverMusic: false }], false]);

    phone.isOnCall = true;
    km = await speed(60, km);
    expect([phone.vibrations, phone.notified.length]).toEqual([2, 2]);
    endCall();
    await speed(6, km);
    expect(isMusicLowered()).toBe(false);
  });

  test('without "always" no task starts, and nothing alerts', async () => {
    phone.answers.always = 'denied';
    await switchOn();
    await tap('alerts-background', 'confirm');
    await until(() => expect(phone.prompts).toContain('always'));
    await settle();
    await findText(/only while this app is on screen/);
    expect(phone.settingsVisits).toBe(0);
    leaveApp();
    await speed(6);
    await settle();
    expect([phone.drivingTask, isGpsOn(), tones(), phone.notified]).toEqual([undefined, false, 0, []]);
  });

  test('a phone that will not prompt for "always" again opens its settings, and the task starts on return', async () => {
    phone.permissions.always = 'denied';
    await switchOn();
    await fixAt(84);
    await tap('alerts-background', 'confirm');
    await until(() => expect(phone.settingsVisits).toBe(1));
    leaveApp();
    phone.permissions.always = 'granted';
    returnToApp();
    await until(() => expect(phone.drivingTask).toBeDefined());
  });

  test('"always" taken back ends a running task before it alerts', async () => {
    await switchOnWithAlways();
    leaveApp();
    phone.permissions.always = 'denied';
    await speed(6);
    expect([phone.drivingTask, tones()]).toEqual([undefined, 0]);
    expect(phone.notified).toMatchObject([{ title: 'Speed alerts are paused' }]);
  });

  test('GPS ends within 10 minutes of leaving the road, even in a new process each time, and the app says so', async () => {
    await switchOnWithAlways();
    leaveApp();
    let minutes = 0;
    for (; phone.drivingTask && minutes < 20; minutes += 3) {
      await startWithoutScreen();
      passTime(3 * 60_000);
      await fixAt(besideKm(40, 5_000), 40);
    }
    expect([minutes, phone.notified]).toMatchObject([9, [{ title: 'Speed alerts are paused' }]]);

    await launch();
    await tap('tab-alerts');
    await findText(/only on screen for now/);
    expect(phone.drivingTask).toBeUndefined();
  });

  test.each([
    ['switching off', () => setSwitch(false).then(() => tap('tab-plan'))],
    ['Delete my local data', () => tap('settings-open', 'settings-delete', 'confirm')],
  ])('%s ends the task and GPS', async (_how, act) => {
    await switchOnWithAlways();
    await act();
    await until(() => expect([phone.drivingTask, isGpsOn()]).toEqual([undefined, false]));
  });
});
