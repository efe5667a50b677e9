/** For an error that the app carries on after. It shows in development, and nothing leaves the phone. */
export function logError(error: unknown): void {
  if (__DEV__) console.warn(error);
}
