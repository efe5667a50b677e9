import Constants from 'expo-constants';

const DEMO_PORT = 8080;

/** A release build always has the setting. Without it, a development build looks for the demo beside Metro. */
export function backendUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return process.env.EXPO_PUBLIC_API_URL || `http://${metroHost}:${DEMO_PORT}/api`;
}
