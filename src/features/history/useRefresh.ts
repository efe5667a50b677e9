import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { showToast } from '@/components/toasts';
import { currentFormat } from '@/stores/settings';

export interface Refresh {
  /** Only for one that the user asked for. */
  isRefreshing: boolean;
  refresh: () => void;
}

/** Runs when the screen comes on show, and on request. A failure keeps what is there, and says so. */
export function useRefresh(run: () => Promise<boolean>): Refresh {
  const [running, setRunning] = useState(0);
  const hasToldOfFailure = useRef(false);
  const runAndTell = useCallback(
    async (shouldTell = (): boolean => true): Promise<void> => {
      if (await run()) {
        hasToldOfFailure.current = false;
      } else if (shouldTell()) {
        hasToldOfFailure.current = true;
        showToast(currentFormat().t('history.refreshFailed'));
      }
    },
    [run],
  );

  useFocusEffect(
    useCallback(() => {
      let isShown = true;
      // Once is enough for one spell without signal. Said at every return, it would cover another toast's Undo.
      void runAndTell(() => isShown && !hasToldOfFailure.current);
      return () => (isShown = false);
    }, [runAndTell]),
  );

  return {
    isRefreshing: running > 0,
    refresh() {
      setRunning((count) => count + 1);
      void runAndTell().finally(() => setRunning((count) => count - 1));
    },
  };
}
