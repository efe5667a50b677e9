import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '@/theme';
import { Overlay } from './SheetHost';
import { SheetTitle, useSheetBodyStyle, type SheetProps } from './sheetParts';

/** Gives a photo or the camera the whole screen under the header. */
export function FullCover({
  title,
  onClose,
  controls,
  children,
}: SheetProps & { controls?: ReactNode }): ReactElement {
  const styles = useStyles();
  const bodyStyle = useSheetBodyStyle();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.cover}>
        <SheetTitle title={title} onClose={onClose} />
        <View style={styles.stage}>{children}</View>
        <View style={bodyStyle}>{controls}</View>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cover: { flex: 1, backgroundColor: colors.card },
  stage: { flex: 1, marginBottom: space.md, backgroundColor: colors.hero },
}));
