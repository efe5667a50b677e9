import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { makeStyles, radius, size, space } from '@/theme';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';
import { Inline } from './ui/layout';

const SHOWN_MS = 4_000;
const SHOWN_WITH_ACTION_MS = 8_000;

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

function Toast({ message, action }: ToastProps): ReactElement {
  const styles = useStyles();
  return (
    <Inline style={styles.toast} role="status">
      <Text variant="label" color="heroText" fills style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast(message);
            action.onPress();
          }}
        >
          <Text variant="label" color="heroLabel" isMedium>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}

/** The same message replaces itself instead of stacking. `top` is for a screen whose main button is at its foot. */
export function showToast(
  message: string,
  action?: ToastProps['action'],
  edge: 'top' | 'bottom' = 'bottom',
): void {
  toast.custom(<Toast message={message} action={action} />, {
    id: message,
    position: `${edge}-center`,
    duration: action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
  });
  // iOS ignores the library's live region.
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = (message: string): void => void toast.dismiss(message);

/** At the bottom, above the tabs: the library's own position would cover SOS. */
export function ToastHost(): ReactElement {
  const offset = useSafeAreaInsets().bottom + size.tabBar + space.sm;
  return <Toaster position="bottom-center" offset={offset} visibleToasts={1} fullWindowOverlay={false} />;
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    marginHorizontal: space.gutter,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.hero,
  },
  message: { padding: space.md },
  action: { minHeight: size.target, paddingHorizontal: space.lg, justifyContent: 'center' },
}));
