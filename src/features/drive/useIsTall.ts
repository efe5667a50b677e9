import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TALL_FROM = 760;

/** Whether the screen has room for the hazard to be as large as the speed. */
export function useIsTall(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom >= TALL_FROM;
}
