export type Permission = 'unasked' | 'granted' | 'denied';

/** From the `status` of any Expo permission response. */
export function permissionFrom({ status }: { status: string }): Permission {
  if (status === 'granted') return 'granted';
  return status === 'denied' ? 'denied' : 'unasked';
}

type Call = () => Promise<{ status: string; canAskAgain: boolean }>;

/**
 * Android says "denied" of notifications that it has never asked about, and of an "Only this time" that has
 * run out. So a permission counts as denied only once the phone will not ask again, or it was refused in this launch.
 */
export function phonePermission(
  read: Call,
  request: Call,
): Record<'read' | 'request', () => Promise<Permission>> {
  let wasAsked = false;
  return {
    async read() {
      const answer = await read();
      return answer.status === 'denied' && answer.canAskAgain && !wasAsked
        ? 'unasked'
        : permissionFrom(answer);
    },
    async request() {
      wasAsked = true;
      return permissionFrom(await request());
    },
  };
}
