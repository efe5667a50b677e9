import * as Location from 'expo-location';
import type { Fix } from '@/domain/position/fix';
import type { Stop } from '@/lib/async';
import { phonePermission } from './permission';

export function fixFrom({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
    courseDeg: coords.heading,
    timestamp,
  };
}

export const { read: readGpsPermission, request: requestGpsPermission } = phonePermission(
  Location.getForegroundPermissionsAsync,
  Location.requestForegroundPermissionsAsync,
);

export const isGpsSwitchedOn = (): Promise<boolean> => Location.hasServicesEnabledAsync();

/** Shows Android's own dialog, which rejects when the user says no. */
export const switchOnGps = (): Promise<void> => Location.enableNetworkProviderAsync().catch(() => undefined);

/** After `onBroken` the watch gives nothing more, and has to be started again. */
export function watchGps(onFix: (fix: Fix) => void, onBroken: () => void): Stop {
  let isStopped = false;
  const subscription = Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      // With a distance filter a stopped vehicle sends nothing, and its last speed would stay on screen.
      distanceInterval: 0,
      // Android's dialog would cover the app, SOS included, each time the watch starts.
      mayShowUserSettingsDialog: false,
    },
    (location) => isStopped || onFix(fixFrom(location)),
    () => isStopped || onBroken(),
  ).catch(() => void (isStopped || onBroken()));

  return () => {
    isStopped = true;
    void subscription.then((started) => started?.remove());
  };
}
