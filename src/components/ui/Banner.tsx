import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, tones, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  tone: Tone;
  icon?: IconName;
  title: string;
  detail?: string;
  /** Buttons, under the words. */
  children?: ReactNode;
  testID?: string;
}

/** A message in the flow of the page. It covers nothing. */
export function Banner({
  tone,
  icon = 'alert-circle-outline',
  title,
  detail,
  children,
  testID,
}: Props): ReactElement {
  const { text, tint } = tones[tone];
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor: useTheme().colors[tint] }]} testID={testID}>
      <Inline gap="md" style={styles.words}>
        <Icon name={icon} color={text} />
        <Stack fills role="status">
          <Text variant="label" color={text} isMedium>
            {title}
          </Text>
          {!!detail && (
            <Text variant="label" color={text}>
              {detail}
            </Text>
          )}
        </Stack>
      </Inline>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ isLargeText }) => ({
  banner: { borderRadius: radius.card, padding: space.md, gap: space.sm },
  words: { alignItems: isLargeText ? 'flex-start' : 'center' },
}));
