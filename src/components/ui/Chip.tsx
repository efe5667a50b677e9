import type { ReactElement } from 'react';
import { makeStyles, radius, size, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  /** Makes it a filter or a choice. Without it the chip is a small button. */
  isOn?: boolean;
  onPress: () => void;
  testID?: string;
}

export function Chip({ label, icon, isOn, onPress, testID }: Props): ReactElement {
  const styles = useStyles();
  const color = isOn ? 'accent' : 'text';
  const shownIcon = isOn ? 'checkmark' : icon;
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      onPress={onPress}
      testID={testID}
      style={[styles.chip, isOn && styles.on]}
    >
      {shownIcon && <Icon name={shownIcon} color={color} size="small" />}
      <Text variant="label" color={color} isMedium style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    minHeight: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  on: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
