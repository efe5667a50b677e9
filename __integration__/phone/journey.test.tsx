import { DeviceEventEmitter, Platform } from 'react-native';
import { fireEvent } from '@testing-library/react-native/pure';
import {
  choose,
  find,
  findLabel,
  findText,
  isGpsOn,
  launch,
  leaveApp,
  plan,
  returnToApp,
  screen,
  setConnected,
  settle,
  shows,
  showsCount,
  standAt,
  tap,
  until,
} from '../../testing/phone/app';
import { setClock } from '../../testing/phone/clock';
import { freshPhoneEachTest } from '../../testing/phone/freshPhoneEachTest';
import { phone } from '../../testing/phone/phone';
import { FIRST } from '../../testing/roads';

const standIn = freshPhoneEachTest();
const DAY_MS = 86_400_000;
const hospitals = (...numbers) => numbers.map((number) => new RegExp(`Sample hospital ${number}`));

describe('tolls', () => {
  test('check 1: a fresh install prices the whole road', async () => {
    await launch();
    await plan();
    await shows('plan-distance', '116.6 km');
    await shows('plan-time', '89 min');
    await shows('plan-toll', '₹355');
    expect(phone.prompts).toEqual([]);
  });

  test('check 2: the same entry and exit give no result', async () => {
    await launch();
    await plan(FIRST, FIRST);
    await findText('Choose different points');
    expect(screen.queryByTestId('plan-toll')).toBeNull();
  });

  test("check 3: an LCV's return changes the total and its lines", async () => {
    await launch();
    await plan();
    await tap('plan-toll-details');
    await choose('toll-class', 'LCV');
    await shows('toll-total', '₹565');
    await shows('toll-line', /₹285/, /₹280/);
    await tap('toll-trip-return');
    await shows('toll-total', '₹850');
    await shows('toll-line', /₹430/, /₹420/);
  });

  test('check 4: offline, the cache gives the toll, with a warning after 30 days', async () => {
    await launch();
    await plan();
    await shows('plan-toll', '₹355');
    await settle();

    phone.isConnected = false;
    setClock(Date.now() + 31 * DAY_MS);
    await launch();
    await tap('plan-toll-details');
    await shows('toll-total', '₹355');
    await findText('Rates may be outdated');
  });
});

describe('SOS', () => {
  test('check 12: on a first launch offline it opens every time, and Police dials 112', async () => {
    phone.isConnected = false;
    phone.permissions.location = 'denied';
    await launch();
    for (let opening = 0; opening < 3; opening += 1) {
      await tap('sos-open', 'sheet-close');
      await showsCount('sos-police', 0);
    }
    await tap('sos-open', 'sos-police');
    await until(() => expect(phone.openedUrls).toEqual(['tel:112']));
  });
});

describe('location switched off on the phone', () => {
  test('SOS says so, and offers to switch it on', async () => {
    phone.permissions.location = 'granted';
    phone.isLocationSwitchedOn = false;
    await launch();
    await tap('sos-open');
    await shows('sos-place', /location is switched off/);
    await tap('allow-location');
    await until(() => expect(phone.isLocationSwitchedOn).toBe(true));
    await standAt(84);
    await shows('sos-place', /km 84\.0/);
  });
});

describe('amenities', () => {
  const ROUTE_TO_HOSPITAL_4 = {
    ios: 'https://maps.apple.com/?daddr=12.548321,76.921063&dirflg=d',
    android: 'https://www.google.com/maps/dir/?api=1&destination=12.548321,76.921063&travelmode=driving',
  };

  async function openAmenitiesAt(km) {
    await launch();
    await tap('tab-amenities');
    await standAt(km);
  }

  test("check 5: hospitals are listed nearest first, and Route opens the phone's maps app", async () => {
    await openAmenitiesAt(84);
    await tap('amenity-filter-HOSPITAL');
    await shows('amenity-row', ...hospitals(4, 3, 2, 5, 1));
    await tap('amenity-row', 'amenity-route');
    await until(() => expect(phone.openedUrls).toEqual([ROUTE_TO_HOSPITAL_4[Platform.OS]]));
  });

  test('check 6: with location denied the list sorts from a chosen interchange', async () => {
    phone.answers.location = 'denied';
    await launch();
    await tap('tab-amenities');
    await choose('amenity-from', 'channapatna');
    await tap('amenity-filter-HOSPITAL');
    await shows('amenity-row', ...hospitals(3, 2, 4, 1, 5));

    await tap('tab-plan', 'tab-amenities');
    await settle();
    expect(phone.prompts).toEqual(['location']);
  });

  test('location that was allowed "Only this time" is asked for again', async () => {
    phone.permissions.location = 'lapsed';
    await openAmenitiesAt(84);
    expect(phone.prompts).toEqual(['location']);
  });

  test('GPS is on only while something on show needs it', async () => {
    phone.permissions.location = 'granted';
    await launch();
    await settle();
    expect(isGpsOn()).toBe(false);

    const steps = [
      [() => tap('tab-amenities'), true],
      [leaveApp, false],
      [returnToApp, true],
      [() => tap('tab-history'), false],
      [() => tap('sos-open'), true],
      [() => tap('sheet-close'), false],
    ];
    for (const [step, isOn] of steps) {
      await step();
      await until(() => expect(isGpsOn()).toBe(isOn));
    }
  });

  test('a build without a Maps key draws the road itself, on both screens with a map', async () => {
    await openAmenitiesAt(84);
    await tap('amenity-view');
    await findLabel('Zoom in');
    expect(screen.queryByTestId('native-map')).toBeNull();

    await tap('tab-report', 'report-place-correct');
    await find('map-surface');
    expect(screen.queryByTestId('native-map')).toBeNull();
  });

  test("a build with a key shows Google's map, which follows the filter, until the signal goes", async () => {
    phone.hasMapsKey = true;
    await openAmenitiesAt(84);
    await tap('amenity-view');
    const { provider, initialRegion } = (await find('native-map')).props;
    expect(provider).toBe('google');
    expect(phone.mapMoves).toEqual([]);

    await tap('amenity-filter-HOSPITAL');
    await until(() =>
      expect(phone.mapMoves.at(-1).latitudeDelta).toBeGreaterThan(initialRegion.latitudeDelta),
    );
    fireEvent.press(screen.getAllByTestId('native-marker').at(-1));
    await find('amenity-route');

    await tap('sheet-close');
    setConnected(false);
    await findLabel('Zoom in');
    expect(screen.queryByTestId('native-map')).toBeNull();
  });
});

describe('the whole app', () => {
  test("it contacts only the backend: NetInfo's own probe is off", async () => {
    await launch();
    setConnected(false);
    setConnected(true);
    leaveApp();
    returnToApp();
    await settle();
    expect(phone.requests.filter(({ url }) => !url.startsWith(standIn.apiUrl))).toEqual([]);
  });

  test("it starts in the phone's Hindi, in a Devanagari font, and keeps a change of language", async () => {
    phone.language = 'hi';
    await launch();
    expect(await findText('सुविधाएँ')).toHaveStyle({ fontFamily: 'NotoSansDevanagari_400Regular' });

    await tap('settings-open');
    await choose('settings-language', 'en');
    await findText('Delete my local data');
    await settle();
    await launch();
    expect(await findText('Amenities')).toHaveStyle({ fontFamily: 'Inter_400Regular' });
  });

  test('the tab bar says which tab is on, and gives its room to the keyboard', async () => {
    await launch();
    await tap('tab-report');
    await until(() => expect(screen.getByTestId('tab-report')).toBeSelected());
    expect(screen.getByTestId('tab-plan')).not.toBeSelected();

    const moment = Platform.select({ ios: 'Will', android: 'Did' });
    const keyboard = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 } };
    DeviceEventEmitter.emit(`keyboard${moment}Show`, keyboard);
    await showsCount('tab-report', 0);
    DeviceEventEmitter.emit(`keyboard${moment}Hide`, keyboard);
    await showsCount('tab-report', 1);
  });

  test('an error in one screen leaves the tabs and SOS working, and Retry opens it', async () => {
    phone.hasMapsKey = true;
    phone.isMapBroken = true;
    await launch();
    await tap('tab-amenities');
    await standAt(84);
    console.error.mockImplementationOnce(() => undefined);
    await tap('amenity-view');
    await findText("This screen couldn't open");

    await tap('sos-open', 'sos-police');
    await until(() => expect(phone.openedUrls).toEqual(['tel:112']));
    await tap('sheet-close', 'tab-plan');
    await find('plan-entry');
    await tap('tab-amenities', 'retry');
    await find('amenity-view');
  });
});
