import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { showToast } from '@/components/toasts';
import { i18n } from '@/i18n';

export interface Refresh {
  /** Only for one that the user asked for. */
  isRefreshing: boolean;
  refresh: () => void;
}

/** Runs when the screen comes on show, and on request. A failure keeps what is there, and says so. */
export function useRefresh(run: () => Promise<boolean>): Refresh {
  const [running, setRunning] = useState(0);
  const runAndTell = useCallback(
    async (isStillShown = (): boolean => true): Promise<void> => {
      if (!(await run()) && isStillShown()) showToast(i18n.t('history.refreshFailed'));
    },
    [run],
  );

  useFocusEffect(
    useCallback(() => {
      let isShown = true;
      void runAndTell(() => isShown);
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
