export type Permission = 'unasked' | 'granted' | 'denied';

/** From the `status` of any Expo permission response. */
export function permissionFrom({ status }: { status: string }): Permission {
  if (status === 'granted') return 'granted';
  return status === 'denied' ? 'denied' : 'unasked';
}
