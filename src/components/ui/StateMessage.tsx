import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** Stands in for content that is empty or could not be had, and says what to do next. */
export function StateMessage({ icon, title, detail, children }: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.message}>
      <View style={styles.circle}>
        <Icon name={icon} color="accent" size="huge" />
      </View>
      <Stack gap="xs" role="status">
        <Text variant="heading" isCentred>
          {title}
        </Text>
        {!!detail && (
          <Text variant="label" color="secondary" isCentred>
            {detail}
          </Text>
        )}
      </Stack>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  message: { paddingVertical: space.xl, gap: space.lg },
  circle: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
}));
