import { isRefreshDue } from '@/domain/road/referenceAge';
import { stopAll, type Stop } from '@/lib/async';
import { getReference } from '@/services/api/reference';
import { onFrontChange } from '@/services/device/foreground';
import { onReconnect } from '@/stores/connection';
import { saveReference, useReference } from '@/stores/reference';

/** Downloads now, whatever the cache's age. A failure leaves the cache and its age as they were. */
export async function refreshReference(): Promise<void> {
  if (useReference.getState().download === 'running') return;
  useReference.setState({ download: 'running' });
  try {
    await saveReference(await getReference(), Date.now());
    useReference.setState({ download: 'idle' });
  } catch {
    useReference.setState({ download: 'failed' });
  }
}

function refreshIfDue(): void {
  if (isRefreshDue(useReference.getState().syncedAt, Date.now())) void refreshReference();
}

export function startReferenceRefresh(): Stop {
  refreshIfDue();
  return stopAll(
    onFrontChange((inFront) => inFront && refreshIfDue()),
    onReconnect(refreshIfDue),
  );
}
