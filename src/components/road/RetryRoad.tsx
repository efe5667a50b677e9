import { useState, type ReactElement } from 'react';
import { refreshReference } from '@/core/road/referenceRefresh';
import { useFormat } from '@/hooks/useFormat';
import { useReference } from '@/stores/reference';
import { RetryButton } from '../RetryButton';
import { FieldError } from '../ui/FieldError';

interface Props {
  kind: 'primary' | 'raised';
  /** What to say if the download works and this is still on show. */
  ifNoBetter?: string;
}

/** Downloads the road again, and says how that went. */
export function RetryRoad({ kind, ifNoBetter }: Props): ReactElement {
  const { t } = useFormat();
  const isRunning = useReference((state) => state.download === 'running');
  const failure = useReference((state) => state.failure);
  const [hasTried, setHasTried] = useState(false);

  function retry(): void {
    void refreshReference();
    setHasTried(true);
  }

  return (
    <>
      <RetryButton kind={kind} isBusy={isRunning} onPress={retry} />
      {hasTried && !isRunning && (
        <FieldError message={failure ? t(`tolls.retryFailed.${failure}`) : ifNoBetter} />
      )}
    </>
  );
}
