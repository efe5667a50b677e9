import type { ReactElement } from 'react';
import { refreshReference } from '@/core/road/referenceRefresh';
import { useReference } from '@/stores/reference';
import { RetryButton } from '../RetryButton';

/** Downloads the road again. */
export function RetryRoad({ kind }: { kind: 'primary' | 'raised' }): ReactElement {
  const isRunning = useReference((state) => state.download === 'running');
  return <RetryButton kind={kind} isBusy={isRunning} onPress={refreshReference} />;
}
