import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, radius, space } from '@/theme';
import { IconButton } from '../ui/Button';
import { Inline } from '../ui/layout';
import { admitTap } from '../ui/tapGuard';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Screen readers and keyboards use the Close button instead. */
export function Scrim({ onClose }: Pick<SheetProps, 'onClose'>): ReactElement {
  return (
    <Pressable
      style={useSheetStyles().scrim}
      onPress={(event) => admitTap(event) && onClose()}
      accessible={false}
      tabIndex={-1}
    />
  );
}

export function SheetTitle({ title, onClose }: Omit<SheetProps, 'children'>): ReactElement {
  const { t } = useFormat();
  const styles = useSheetStyles();
  useAnnouncement(title);
  return (
    <Inline style={styles.title}>
      <Text variant="heading" role="heading" aria-level={2} fills style={styles.words}>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} testID="sheet-close" />
    </Inline>
  );
}

export function useSheetBodyStyle(): ViewStyle {
  return {
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter + useSafeAreaInsets().bottom,
    gap: space.md,
  };
}

export const useSheetStyles = makeStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  surface: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  panel: { marginTop: 'auto', maxHeight: '97%' },
  title: { paddingLeft: space.gutter, paddingRight: space.sm, paddingTop: space.md, paddingBottom: space.sm },
  words: { paddingVertical: space.sm },
}));
