import * as v from 'valibot';
import { succeeds } from '@/lib/async';
import { randomId } from '@/services/device/randomId';
import { removeStored, storedFormat } from '@/services/device/storage';

const KEY = 'installId';
const format = storedFormat(1, v.string());

/** Made at the first Submit. If the stored one cannot be read, a passing one serves and the stored one is kept. */
export async function getInstallId(): Promise<string> {
  const stored = await format.read(KEY);
  if (stored.state === 'found') return stored.value;
  const installId = randomId();
  await succeeds(format.write(KEY, installId));
  return installId;
}

export const eraseInstallId = (): Promise<void> => removeStored([KEY]);
