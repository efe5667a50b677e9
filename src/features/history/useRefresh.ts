import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { showToast } from '@/components/toasts/showToast';
import { currentFormat } from '@/stores/settings';

export interface Refresh {
  /** Only for one that the user asked for. */
  isRefreshing: boolean;
  refresh: () => void;
}

const tellOfFailure = (): void => showToast(currentFormat().t('history.refreshFailed'));

/** A failure keeps what is there, and says so: each time that the user asked, and once for a spell of them. */
export function useRefresh(
  run: () => Promise<boolean>,
  query: { isError: boolean; isFetchedAfterMount: boolean },
): Refresh {
  const [running, setRunning] = useState(0);
  const { isError } = query;
  const isFailing = useIsFocused() && isError && query.isFetchedAfterMount;
  // Said at every return, it would cover another toast's Undo.
  const hasTold = useRef(false);
  useEffect(() => {
    if (isFailing && !hasTold.current) tellOfFailure();
    hasTold.current = isError && (isFailing || hasTold.current);
  }, [isError, isFailing]);

  return {
    isRefreshing: running > 0,
    refresh() {
      setRunning((count) => count + 1);
      void run()
        .then((isFresh) => isFresh || tellOfFailure())
        .finally(() => setRunning((count) => count - 1));
    },
  };
}
