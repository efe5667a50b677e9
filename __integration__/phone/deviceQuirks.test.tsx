import { Platform } from 'react-native';
import { fireEvent } from '@testing-library/react-native/pure';
import { find, findText, launch, screen, showsCount, standAt, tap, until } from '../../testing/phone/app';
import { freshPhoneEachTest } from '../../testing/phone/freshPhoneEachTest';
import { phone } from '../../testing/phone/phone';
import { shippedRoad } from '../../testing/roads';

freshPhoneEachTest();

test('after its prompt was dismissed, the camera, location and notifications can each be asked for', async () => {
  Object.assign(phone.answers, { camera: 'dismissed', location: 'dismissed', notifications: 'dismissed' });
  await launch();
  await tap('tab-report', 'report-camera');
  await until(() => expect([...phone.prompts].sort()).toEqual(['camera', 'location']));
  await tap('settings-open', 'settings-notifications');
  await until(() => expect(phone.prompts).toContain('notifications'));

  await launch();
  await tap('tab-report');
  await find('allow-location');
  const camera = await find(Platform.select({ android: 'allow-camera', ios: 'report-camera' }));
  Object.assign(phone.answers, { camera: 'granted', location: 'granted', notifications: 'granted' });
  fireEvent.press(camera);
  await find('native-camera');
  await tap('sheet-close', 'allow-location');
  await standAt(84);
  await tap('settings-open');
  await findText(Platform.select({ android: 'Blocked', ios: 'Not turned on' }));
  await tap('settings-notifications');
  await until(() => expect(phone.permissions.notifications).toBe('granted'));
  expect(phone.settingsVisits).toBe(0);
});

test("a camera that was refused for good leads to the phone's settings", async () => {
  phone.permissions.camera = 'denied';
  await launch();
  await tap('tab-report', 'allow-camera');
  await until(() => expect(phone.settingsVisits).toBe(1));
  expect(screen.queryByTestId('report-camera')).toBeNull();
});

test("Google's map holds exactly the filter's pins after each change, and goes with its screen", async () => {
  const pins = () => screen.getAllByTestId('native-marker').filter(({ props }) => props.title);
  const names = (category) =>
    shippedRoad()
      .amenities.filter((each) => each.category === category)
      .map(({ name }) => name);
  phone.hasMapsKey = true;
  await launch();
  await tap('tab-amenities');
  await standAt(84);
  await tap('amenity-view');
  await find('native-map');
  fireEvent.press(pins()[0]);
  await tap('sheet-close');

  for (const category of ['HOSPITAL', 'FUEL']) {
    await tap(`amenity-filter-${category}`);
    await until(() =>
      expect(
        pins()
          .map(({ props }) => props.title)
          .sort(),
      ).toEqual(names(category).sort()),
    );
    await showsCount('native-marker', names(category).length + 1);
    await tap(`amenity-filter-${category}`);
    await until(() => expect(pins().length).toBeGreaterThan(names(category).length));
  }
  expect(pins().filter(({ props }) => props.bubble)).toEqual([]);

  await tap('tab-plan');
  await until(() =>
    expect(screen.queryAllByTestId('native-map', { includeHiddenElements: true }).length).toBe(0),
  );
});
