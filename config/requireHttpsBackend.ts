/** Phones refuse plain http in a release build, so such an app would install and never reach its backend. */
export function requireHttpsBackend(url: string | undefined): void {
  if (url && /^https:\/\/\S+$/.test(url) && URL.canParse(url)) return;
  const found = url ? `"${url}"` : 'not set';
  throw new Error(`A release build needs an https address in EXPO_PUBLIC_API_URL, but it is ${found}.`);
}
