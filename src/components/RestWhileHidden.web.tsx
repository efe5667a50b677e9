import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactElement, type ReactNode } from 'react';

/**
 * Stops its children's effects while their screen is not on show. There a browser measures every row as
 * 0 high, and FlashList would mount the whole list to fill the window.
 */
export function RestWhileHidden({ children }: { children: ReactNode }): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
