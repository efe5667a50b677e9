import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, space } from '@/theme';
import { Card } from './Card';
import { Inline, Stack } from './layout';

/** The outline of three cards. It holds still, which suits reduced motion and a slow phone alike. */
export function Skeleton({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="md" role="progressbar" aria-label={label} accessible>
      {[0, 1, 2].map((row) => (
        <Card key={row}>
          <Inline gap="md">
            <View style={[styles.block, styles.square]} />
            <Stack gap="sm" fills>
              <View style={styles.block} />
              <View style={[styles.block, styles.short]} />
            </Stack>
          </Inline>
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  block: { height: space.md, borderRadius: radius.control, backgroundColor: colors.field },
  square: { width: size.iconSquare, height: size.iconSquare },
  short: { width: '60%' },
}));
