import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Overlay } from './SheetHost';
import { Scrim, SheetTitle, useSheetBodyStyle, useSheetStyles, type SheetProps } from './sheetParts';

const QUICK = { duration: 180 };

/**
 * A sheet that slides in and can be swiped away. Mount it afresh for each opening: the library's modal
 * stays shut for good after an interrupted close.
 */
export function SwipeSheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useSheetStyles();
  const bodyStyle = useSheetBodyStyle();
  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onClose={onClose} />
      <BottomSheet
        enablePanDownToClose
        onClose={onClose}
        animationConfigs={QUICK}
        // The library's own parts are labelled in English only, and would hide the buttons from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
      >
        <BottomSheetScrollView style={styles.surface}>
          <SheetTitle title={title} onClose={onClose} />
          <View style={bodyStyle}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}
