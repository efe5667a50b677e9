import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, tones, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon: IconName;
  tone: Tone;
  testID?: string;
}

export function Badge({ label, icon, tone, testID }: Props): ReactElement {
  const styles = useStyles();
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useTheme().colors[tint] }]}>
      <Icon name={icon} color={text} size="small" />
      <Text variant="caption" color={text} isMedium testID={testID} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
}));
