import type { RefObject } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps } from 'react-native';
import { space } from '@/theme';

/** An onLayout that scrolls the field with the keyboard to the foot of its page. iOS does not, when the page shrinks. */
export function useRevealFocusedField(page: RefObject<ScrollView | null>): ScrollViewProps['onLayout'] {
  return ({ nativeEvent: { layout } }) => {
    const frame = page.current?.getNativeScrollRef();
    if (!frame) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      frame,
      (_left, top, _width, height) =>
        page.current?.scrollTo({ y: Math.max(0, top + height + space.xxl - layout.height) }),
      // The field is on another screen.
      () => undefined,
    );
  };
}
