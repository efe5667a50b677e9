import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { makeStyles, radius, size, space, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { text: 'accentText', fill: 'accent' },
  secondary: { text: 'text', fill: 'field' },
  /** For use on a tint or on the page, where `secondary` would not stand out. */
  raised: { text: 'text', fill: 'card' },
  danger: { text: 'sosText', fill: 'sos' },
  link: { text: 'accent', fill: undefined },
} as const satisfies Record<string, { text: ColorName; fill?: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  kind = 'secondary',
  icon,
  isBusy,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const { text, fill } = KINDS[kind];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        kind === 'raised' && styles.edge,
        style,
      ]}
      {...rest}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[text]} aria-hidden />
      ) : (
        icon && !isLargeText && <Icon name={icon} color={text} />
      )}
      <Text color={text} isMedium isCentred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[useStyles().iconButton, style]} {...rest}>
      <Icon name={icon} color={color} size="large" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: size.control,
    borderRadius: radius.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  edge: { borderWidth: size.hairline, borderColor: colors.hairline },
  label: { flexShrink: 1 },
  iconButton: {
    width: size.target,
    height: size.target,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
