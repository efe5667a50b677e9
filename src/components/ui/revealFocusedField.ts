import { TextInput, type ScrollView } from 'react-native';
import { space } from '@/theme';

/** Scrolls the field that has the keyboard to the foot of its page. iOS does not, when the page shrinks for it. */
export function revealFocusedField(page: ScrollView, pageHeight: number): void {
  const frame = page.getNativeScrollRef();
  if (!frame) return;
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    frame,
    (_left, top, _width, height) => page.scrollTo({ y: Math.max(0, top + height + space.xxl - pageHeight) }),
    // The field is on another screen.
    () => undefined,
  );
}
