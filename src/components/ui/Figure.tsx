import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  /** A dash stands in when there is none. */
  value?: string;
  isOnHero?: boolean;
  isLarge?: boolean;
  testID?: string;
}

/** A tile with one figure, to be read at a glance. */
export function Figure({ label, value, isOnHero, isLarge, testID }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isOnHero && styles.onHero]} accessible>
      <Text variant="caption" color={isOnHero ? 'heroLabel' : 'secondary'}>
        {label}
      </Text>
      <Text
        variant={isLarge ? 'display' : 'heading'}
        color={isOnHero ? 'heroText' : 'text'}
        testID={value === undefined ? undefined : testID}
      >
        {value ?? '–'}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  onHero: { backgroundColor: colors.heroTile },
}));
