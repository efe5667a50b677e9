import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, size, space, useTheme, type Tone } from '@/theme';
import { Icon, IconSquare, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon?: IconName;
  tone?: Tone;
  /** A small line above the title. */
  caption?: string;
  title: string;
  detail?: ReactNode;
  /** A figure or a badge. With large text it moves under the title. */
  value?: ReactNode;
  endIcon?: IconName;
}

export function Row({
  icon,
  tone,
  caption,
  title,
  detail,
  value,
  endIcon,
  style,
  ...touch
}: Props): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const shownValue = typeof value === 'string' ? <Text isMedium>{value}</Text> : value;
  const content = (
    <>
      {icon && !isLargeText && <IconSquare name={icon} tone={tone} />}
      <Stack fills>
        {!!caption && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
        <Text isMedium>{title}</Text>
        {!!detail && (
          <Text variant="label" color="secondary">
            {detail}
          </Text>
        )}
        {isLargeText && shownValue}
      </Stack>
      {!isLargeText && shownValue}
      {endIcon && <Icon name={endIcon} color="muted" />}
    </>
  );
  return touch.onPress ? (
    <Touchable style={[styles.row, style]} {...touch}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} testID={touch.testID} accessible>
      {content}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: size.row,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  divider: { height: size.hairline, backgroundColor: colors.hairline },
}));
