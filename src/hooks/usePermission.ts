import { useEffect, useState } from 'react';
import type { Permission } from '@/services/device/permission';
import { onFrontChange } from '@/services/device/foreground';

type Read = () => Promise<Permission>;

/** A permission and a way to ask for it. It is read again on return, as from the phone's settings. */
export function usePermission(read: Read, request: Read): [Permission | undefined, Read] {
  const [permission, setPermission] = useState<Permission>();
  useEffect(() => {
    const check = (): void => void read().then(setPermission, () => undefined);
    check();
    return onFrontChange((inFront) => inFront && check());
  }, [read]);

  async function ask(): Promise<Permission> {
    const answer = await request().catch(() => 'denied' as const);
    setPermission(answer);
    return answer;
  }
  return [permission, ask];
}
