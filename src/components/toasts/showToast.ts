import { AccessibilityInfo } from 'react-native';
import type { Stop } from '@/lib/async';

export interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
  /** `top` is for a screen whose main button is at its foot. */
  edge: 'top' | 'bottom';
}

interface Host {
  present(toast: ToastProps): void;
  dismiss(message: string): void;
}

let host: Host | undefined;

/** The host loads after the first screen, with the animation library. */
export function hostToasts(next: Host): Stop {
  host = next;
  return () => (host = undefined);
}

export function showToast(
  message: string,
  action?: ToastProps['action'],
  edge: ToastProps['edge'] = 'bottom',
): void {
  host?.present({ message, action, edge });
  // iOS ignores the library's live region.
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = (message: string): void => host?.dismiss(message);
