import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { stayAwake } from '@/services/device/stayAwake';

/** Keeps the display on while this screen is on show. */
export function useStayAwake(isWanted = true): void {
  useFocusEffect(useCallback(() => (isWanted ? stayAwake() : undefined), [isWanted]));
}
