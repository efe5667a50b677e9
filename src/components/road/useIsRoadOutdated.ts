import { isOutdated } from '@/domain/road/referenceAge';
import { useClock } from '@/hooks/useClock';
import { useReference } from '@/stores/reference';

export function useIsRoadOutdated(): boolean {
  const syncedAt = useReference((state) => state.syncedAt);
  return useClock((now) => syncedAt !== undefined && isOutdated(syncedAt, now));
}
