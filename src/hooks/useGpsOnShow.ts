import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { askForLocationOnce, holdGps } from '@/core/position/gpsDemand';

/** Keeps GPS on while the screen is on show. `asks` prompts a user who has never been asked. */
export function useGpsOnShow({ asks }: { asks: boolean }): void {
  useFocusEffect(
    useCallback(() => {
      if (asks) void askForLocationOnce();
      return holdGps();
    }, [asks]),
  );
}
