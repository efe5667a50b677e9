import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, space, useTheme } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: { value: Value; label: string; testID?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Two or three choices, all in view. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const isStacked = useTheme().isLargeText && options.length > 2;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isOn}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isStacked && styles.stacked, isOn && styles.on]}
          >
            <Text variant="label" color={isOn ? 'accent' : 'secondary'} isMedium isCentred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, isLargeText }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isLargeText ? 'auto' : 0,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
  },
  stacked: { flexBasis: '100%' },
  on: { backgroundColor: colors.card, borderColor: colors.accent },
}));
