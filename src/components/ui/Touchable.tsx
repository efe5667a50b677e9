import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY } from '@/theme';
import { admitTap } from './tapGuard';
import { URGENT_CONTROL_ID, type TapRule } from './tapRule';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  tapRule?: TapRule;
}

const dimmed = { opacity: PRESSED_OPACITY };

/** A button that shows that it was pressed, and takes a double tap as one. */
export function Touchable({ style, tapRule, onPress, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      id={tapRule === 'urgent' ? URGENT_CONTROL_ID : undefined}
      onPress={(event) => admitTap(event, tapRule) && onPress?.(event)}
      style={({ pressed }) => [style, (pressed || rest.disabled) && dimmed]}
      {...rest}
    />
  );
}
