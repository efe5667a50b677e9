import type { ReferenceReply } from '@contract/replies/reference';
import { isRefreshDue } from '@/domain/road/referenceAge';
import { chargesByPair } from '@/domain/tolls/tariff';
import { stopAll, type Stop } from '@/lib/async';
import { logError } from '@/lib/logger';
import { getReference } from '@/services/api/reference';
import { isLackOfSignal, RequestFailure } from '@/services/api/RequestFailure';
import { now, onClockCorrected } from '@/services/clock';
import { onFrontChange } from '@/services/device/foreground';
import { onReconnect } from '@/stores/connection';
import { loadRestOfRoad, takeReference, useReference } from '@/stores/reference';

/** A road that charges by entry and exit need list no plazas, so a reply that lost its fares reads as a free road. */
function hasLostItsFares(reply: ReferenceReply): boolean {
  const { reference } = useReference.getState();
  return !!reference && chargesByPair(reference) && !reply.pairRates && reply.rates.length === 0;
}

/** Downloads now, whatever the cache's age. A failure leaves the cache and its age as they were. */
export async function refreshReference(): Promise<void> {
  if (useReference.getState().download === 'running') return;
  useReference.setState({ download: 'running' });
  try {
    const reply = await getReference();
    if (hasLostItsFares(reply)) throw new Error('The reply has none of the road’s fares');
    const { stored } = await takeReference(reply, now());
    await Promise.all([stored, loadRestOfRoad()]);
    useReference.setState({ download: 'idle', failure: undefined });
  } catch (error) {
    if (!(error instanceof RequestFailure)) logError(error);
    useReference.setState({ download: 'idle', failure: isLackOfSignal(error) ? 'signal' : 'server' });
  }
}

function refreshIfDue(): void {
  const { syncedAt, amenities } = useReference.getState();
  if (amenities === 'lost' || isRefreshDue(syncedAt, now())) void refreshReference();
}

export function startReferenceRefresh(): Stop {
  refreshIfDue();
  return stopAll(
    onFrontChange((inFront) => inFront && refreshIfDue()),
    onReconnect(refreshIfDue),
    onClockCorrected(refreshIfDue),
    useReference.subscribe(
      ({ amenities }, before) => amenities === 'lost' && before.amenities !== 'lost' && refreshIfDue(),
    ),
  );
}
