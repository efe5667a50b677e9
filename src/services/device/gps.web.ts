import type { Fix } from '@/domain/position/fix';
import type { Permission } from '@/services/device/permission';
import type { Stop } from '@/lib/async';

// expo-location's web watch mixes up its ids and drops errors, so this uses the browser's own.
const FRESH = { enableHighAccuracy: true, maximumAge: 0 };
const ASK_AGAIN_MS = 20_000;

// Safari goes on saying "prompt" after the user has answered.
let lastAnswer: Permission = 'unasked';

const isDenial = (error: GeolocationPositionError): boolean => error.code === 1;

export async function readGpsPermission(): Promise<Permission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? lastAnswer : state;
}

export async function requestGpsPermission(): Promise<Permission> {
  if ((await readGpsPermission()) === 'granted') return 'granted';
  lastAnswer = await new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(isDenial(error) ? 'denied' : 'granted'),
      { maximumAge: Infinity, timeout: 1_000 },
    );
  });
  return lastAnswer;
}

// A browser has no switch apart from its permission.
export const isGpsSwitchedOn = async (): Promise<boolean> => true;
export const switchOnGps = async (): Promise<void> => undefined;

export function watchGps(onFix: (fix: Fix) => void, onBroken: () => void): Stop {
  let isStopped = false;
  let quietTimer: ReturnType<typeof setTimeout>;

  function report({ coords, timestamp }: GeolocationPosition): void {
    if (isStopped) return;
    onFix({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      speedMps: coords.speed,
      courseDeg: coords.heading,
      timestamp,
    });
    // A browser says nothing while it stands still, which would read as lost GPS.
    clearTimeout(quietTimer);
    quietTimer = setTimeout(
      () => navigator.geolocation.getCurrentPosition(report, null, FRESH),
      ASK_AGAIN_MS,
    );
  }

  function fail(error: GeolocationPositionError): void {
    if (!isDenial(error)) return;
    lastAnswer = 'denied';
    onBroken();
  }

  const watchId = navigator.geolocation.watchPosition(report, fail, FRESH);
  return () => {
    isStopped = true;
    clearTimeout(quietTimer);
    navigator.geolocation.clearWatch(watchId);
  };
}
