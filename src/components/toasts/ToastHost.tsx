import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { makeStyles, radius, size, space } from '@/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Inline } from '../ui/layout';
import { hideToast, hostToasts, type ToastProps } from './showToast';

const SHOWN_MS = 4_000;
const SHOWN_WITH_ACTION_MS = 8_000;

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

/** The same message replaces itself instead of stacking. */
function present(props: ToastProps): void {
  toast.custom(<Toast {...props} />, {
    id: props.message,
    position: `${props.edge}-center`,
    duration: props.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
  });
}

/** At the bottom, above the tabs: the library's own position would cover SOS. */
export function ToastHost(): ReactElement {
  useEffect(() => hostToasts({ present, dismiss: toast.dismiss }), []);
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
