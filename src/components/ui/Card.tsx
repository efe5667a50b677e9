import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, size, space } from '@/theme';
import { Inline } from './layout';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  /** Stands at the end of the title's line. */
  aside?: ReactNode;
  /** Rows bring their own spacing. */
  holdsRows?: boolean;
}

export function Card({ title, aside, holdsRows, children, style, ...rest }: Props): ReactElement {
  const styles = useCardStyles();
  return (
    <View style={[styles.card, holdsRows && styles.rows, style]} {...rest}>
      {title !== undefined && (
        <Inline>
          <Text variant="heading" role="heading" aria-level={2} fills>
            {title}
          </Text>
          {aside}
        </Inline>
      )}
      {children}
    </View>
  );
}

export const useCardStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    padding: space.lg,
    gap: space.md,
  },
  rows: { paddingVertical: 0, gap: 0 },
}));
