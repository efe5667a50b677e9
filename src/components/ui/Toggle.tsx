import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { space, useTheme } from '@/theme';
import { useNativeTaps } from './useNativeTaps';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID: string;
}

// react-native-web sizes its switch from this height, and takes the thumb's "on" colour from a prop of its own.
const tall = { height: space.xxl };

export function Toggle({ label, isOn, onChange, testID }: Props): ReactElement {
  const { colors } = useTheme();
  const { fingerProps, isSecondTap } = useNativeTaps();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      {...fingerProps}
      onValueChange={(value) => void (isSecondTap() || onChange(value))}
      trackColor={{ false: colors.outline, true: colors.accent }}
      thumbColor={colors.heroText}
      {...{ activeThumbColor: colors.heroText }}
      hitSlop={space.sm}
      style={tall}
      testID={testID}
    />
  );
}
