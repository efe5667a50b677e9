import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Overlay } from './SheetHost';
import { Scrim, SheetTitle, useSheetBodyStyle, useSheetStyles, type SheetProps } from './sheetParts';

/** A plain sheet that opens at once and needs no animation library. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useSheetStyles();
  const bodyStyle = useSheetBodyStyle();
  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onClose={onClose} />
      <View style={[styles.surface, styles.panel]}>
        <SheetTitle title={title} onClose={onClose} />
        <ScrollView contentContainerStyle={bodyStyle} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
