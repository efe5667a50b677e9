import { Platform } from 'react-native';
import { listen, nativeCall, phone } from '../phone';
import { readPermission, requestPermission } from './permissions';

export const Accuracy = { BestForNavigation: 6 };
export const ActivityType = { AutomotiveNavigation: 2 };

export const getForegroundPermissionsAsync = readPermission('location');
export const requestForegroundPermissionsAsync = requestPermission('location');
export const getBackgroundPermissionsAsync = readPermission('always');
export const requestBackgroundPermissionsAsync = requestPermission('always');
export const hasServicesEnabledAsync = nativeCall(() => phone.isLocationSwitchedOn);
export const enableNetworkProviderAsync = nativeCall(() => void (phone.isLocationSwitchedOn = true));

function requirePermission() {
  if (phone.permissions.location !== 'granted') throw new Error('Not authorized to use location services');
}

export const watchPositionAsync = nativeCall((_options, onLocation) => {
  requirePermission();
  return listen('location', onLocation);
});

/** Like the real one, it starts without "always". */
export const startLocationUpdatesAsync = nativeCall((name, options) => {
  requirePermission();
  if (Platform.OS === 'android' && phone.appState === 'background') {
    throw new Error('A foreground service cannot be started from the background');
  }
  phone.drivingTask = { name, options };
});

export const stopLocationUpdatesAsync = nativeCall((name) => {
  if (phone.drivingTask?.name !== name) throw new Error(`Task '${name}' not found`);
  phone.drivingTask = undefined;
});
