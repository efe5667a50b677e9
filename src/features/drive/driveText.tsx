import type { ComponentProps, ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { typeScale, type ColorName } from '@/theme';

/** The screen must not scroll, and its figures are large already. */
const MAX_SCALE = 1.2;

export const DriveText = (props: ComponentProps<typeof Text>): ReactElement => (
  <Text variant="label" color="secondary" maxScale={MAX_SCALE} {...props} />
);

interface Props {
  /** A figure and its unit, such as "49.9 km". A dash stands in when there is none. */
  value?: string;
  variant?: 'display' | 'dial';
  color?: ColorName;
  unitColor?: ColorName;
  testID?: string;
}

/** A large figure with a small unit. Digits need none of Devanagari's taller line. */
export function Reading({
  value,
  variant = 'display',
  color,
  unitColor = color,
  testID,
}: Props): ReactElement {
  const [figure = '–', unit] = value?.split(' ') ?? [];
  const line = { lineHeight: Math.round(typeScale[variant].size * typeScale[variant].leading) };
  return (
    <Text
      variant={variant}
      color={color}
      maxScale={1}
      style={[line, { height: line.lineHeight }, STEADY_DIGITS]}
      testID={value && testID}
    >
      {figure}
      {unit && <Text color={unitColor} isMedium maxScale={1} style={line}>{` ${unit}`}</Text>}
    </Text>
  );
}

const STEADY_DIGITS = { fontVariant: ['tabular-nums' as const] };
