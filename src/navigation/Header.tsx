import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SosButton } from '@/features/sos/SosButton';
import { useFormat } from '@/hooks/useFormat';
import { useRoad } from '@/hooks/useRoad';
import type { ScreenName } from '@/lib/routes';
import { makeStyles, space, useTheme } from '@/theme';
import { navigationRef } from './navigationRef';

/** For the navigators. Without `header`, one loads the library's even to leave it out. */
export const NO_HEADER = { headerShown: false, header: (): null => null };

/** One header above every screen, sheet and error, so that SOS is always in the same place and never covered. */
export function Header({ screen, isPushed }: { screen: ScreenName; isPushed: boolean }): ReactElement {
  const { t, inLanguage } = useFormat();
  const styles = useStyles();
  const { isNight } = useTheme();
  const road = useRoad();
  const { top } = useSafeAreaInsets();
  const isHero = screen === 'Plan' || screen === 'Drive';
  const roadName = [road.demo && t('road.demo'), inLanguage(road.name, road.nameHi)]
    .filter(Boolean)
    .join(' · ');
  const title = t(`common.screen.${screen}`);

  return (
    <View
      role="banner"
      style={[
        styles.header,
        isHero && styles.hero,
        isPushed && styles.pushed,
        { paddingTop: top + space.sm },
      ]}
    >
      <StatusBar style={isHero || isNight ? 'light' : 'dark'} />
      {isPushed && (
        <IconButton
          icon="chevron-back"
          color={isHero ? 'heroText' : 'text'}
          label={t('common.back')}
          onPress={() => navigationRef.goBack()}
          testID="back"
        />
      )}
      <Text
        role="heading"
        variant={isHero ? 'label' : 'title'}
        color={isHero ? 'heroLabel' : 'text'}
        maxScale={1.2}
        fills
      >
        {(screen === 'Plan' && roadName) || title}
      </Text>
      {!isPushed && (
        <IconButton
          icon="settings-outline"
          color={isHero ? 'heroText' : 'text'}
          label={t('common.screen.Settings')}
          onPress={() => navigationRef.navigate('Settings')}
          testID="settings-open"
        />
      )}
      <SosButton />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    backgroundColor: colors.page,
  },
  hero: { backgroundColor: colors.hero },
  pushed: { paddingLeft: space.xs },
}));
