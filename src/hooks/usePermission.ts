import { useEffect, useState } from 'react';
import { orElse } from '@/lib/async';
import { logError } from '@/lib/logger';
import { onFrontChange } from '@/services/device/foreground';
import type { Permission } from '@/services/device/permission';
import { openPhoneSettings } from '@/services/device/phoneSettings';

type Read = () => Promise<Permission>;

/**
 * A permission and a way to ask for it. It is read again on return, as from the phone's settings.
 * Android reports a dismissed prompt as a refusal for good, although it would prompt again. So asking for a
 * denied permission still tries the prompt, and only then opens the phone's settings.
 */
export function usePermission(read: Read, request: Read): [Permission | undefined, Read] {
  const [permission, setPermission] = useState<Permission>();
  useEffect(() => {
    const check = (): void => void read().then(setPermission, logError);
    check();
    return onFrontChange((inFront) => inFront && check());
  }, [read]);

  async function ask(): Promise<Permission> {
    const answer = await orElse(request(), 'denied' as const);
    setPermission(answer);
    if (permission === 'denied' && answer === 'denied') openPhoneSettings?.();
    return answer;
  }
  return [permission, ask];
}
