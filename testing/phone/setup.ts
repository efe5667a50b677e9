// Fakes for the native side of each library. Everything above them runs for real.
import { Linking, NativeModules, Vibration } from 'react-native';
import { installClock } from './clock';
import netInfoModule from './fakes/netInfoModule';
import { nativeCall, phone } from './phone';

jest.mock('@react-native-async-storage/async-storage', () => require('./fakes/asyncStorage'));
jest.mock('@/lib/logger', () => ({ logError: (error) => require('./phone').phone.logged.push(error) }));
jest.mock('../../assets/speed_alert.wav', () => 'speedAlert');
jest.mock('../../assets/chime.wav', () => 'chime');
jest.mock('../../assets/silence.wav', () => 'silence');
jest.mock('expo-audio', () => require('./fakes/audio'));
jest.mock('expo-background-task', () => require('./fakes/backgroundTask'));
jest.mock('expo-camera', () => require('./fakes/camera'));
jest.mock('expo-constants', () => require('./fakes/constants'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('./fakes/fileSystem'));
jest.mock('expo-image', () => require('./fakes/image'));
jest.mock('expo-image-manipulator', () => require('./fakes/imageManipulator'));
jest.mock('expo-image-picker', () => require('./fakes/imagePicker'));
jest.mock('expo-location', () => require('./fakes/location'));
jest.mock('expo-notifications', () => require('./fakes/notifications'));
jest.mock('expo-speech', () => require('./fakes/speech'));
jest.mock('expo-sms/build/ExpoSMS', () => require('./fakes/sms'));
jest.mock('expo-task-manager', () => require('./fakes/taskManager'));
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => require('./fakes/fetchModule'));
jest.mock('react-native/Libraries/AppState/AppState', () => require('./fakes/appState'));
jest.mock('react-native-maps', () => require('./fakes/maps'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () => undefined,
  activateKeepAwakeAsync: async (tag) => void require('./phone').phone.awakeTags.add(tag),
  deactivateKeepAwake: async (tag) => void require('./phone').phone.awakeTags.delete(tag),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: require('./phone').phone.language }],
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(700),
    measureFirstChildLayout: box(700),
    measureItemLayout: box(100),
  };
});

// The test renderer's views have no native handles.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

Object.defineProperty(NativeModules, 'RNCNetInfo', { value: netInfoModule });
Linking.openURL = nativeCall((url) => void phone.openedUrls.push(url));
Linking.openSettings = nativeCall(() => void (phone.settingsVisits += 1));
Vibration.vibrate = () => void (phone.vibrations += 1);

// As on a phone.
global.fetch = (...args) => require('expo/src/winter/fetch/fetch').fetch(...args);

installClock();
