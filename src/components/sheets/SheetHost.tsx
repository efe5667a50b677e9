import { Portal, PortalHost } from '@gorhom/portal';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { onDismissKey } from '@/services/device/dismissKey';

const HOST = 'sheets';
const useOpenSheets = create<{ closers: (() => void)[] }>(() => ({ closers: [] }));

export function closeAllSheets(): void {
  useOpenSheets.getState().closers.forEach((close) => close());
}

/** Sheets open over its children and no further, so the header above it, with SOS, is never covered. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenSheets((state) => state.closers.length > 0);
  return (
    <View style={styles.host}>
      <View
        style={styles.host}
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      <PortalHost name={HOST} />
    </View>
  );
}

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Shown for as long as it is mounted. Android's back button and the Escape key close the topmost. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const requestClose = useEffectEvent(onClose);
  useEffect(() => {
    const close = (): void => requestClose();
    Keyboard.dismiss();
    useOpenSheets.setState(({ closers }) => ({ closers: [...closers, close] }));
    const stopListening = onDismissKey(() => useOpenSheets.getState().closers.at(-1)?.());
    return () => {
      stopListening();
      useOpenSheets.setState(({ closers }) => ({ closers: closers.filter((other) => other !== close) }));
    };
  }, []);

  return (
    <Portal hostName={HOST}>
      <View
        role="dialog"
        aria-label={label}
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: 'hidden' } });
