import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useIsTyping } from '@/hooks/useIsTyping';
import type { TabRoutes } from '@/lib/routes';
import { useMyReports } from '@/stores/myReports';
import { makeStyles, radius, size, space } from '@/theme';

const ICONS = {
  Plan: 'map',
  Amenities: 'compass',
  Report: 'warning',
  History: 'time',
  Alerts: 'speedometer',
} as const satisfies Record<keyof TabRoutes, string>;

/** Five labels share the width, so they grow only a little with the phone's text size. */
const LABEL_MAX_SCALE = 1.1;

/** React Native gives iOS no trait for "tab", so VoiceOver would not say that one can be pressed. */
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' } as const);

interface TabProps {
  name: keyof TabRoutes;
  isOn: boolean;
  newsCount: number;
  onPress: () => void;
}

function Tab({ name, isOn, newsCount, onPress }: TabProps): ReactElement {
  const { t } = useFormat();
  const styles = useStyles();
  const label = t(`common.screen.${name}`);
  const color = isOn ? 'accent' : 'muted';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isOn}
      aria-label={newsCount > 0 ? `${label}, ${t('history.newsCount', { count: newsCount })}` : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
      testID={`tab-${name.toLowerCase()}`}
    >
      <Icon name={isOn ? ICONS[name] : `${ICONS[name]}-outline`} color={color} size="large" />
      <Text variant="caption" color={color} isMedium={isOn} maxScale={LABEL_MAX_SCALE}>
        {label}
      </Text>
      {newsCount > 0 && (
        <View style={styles.news}>
          <Text variant="caption" color="sosText" isMedium maxScale={LABEL_MAX_SCALE}>
            {newsCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** The library's own bar draws each icon twice, measures itself and animates in, all before the first screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const newsCount = useMyReports(
    ({ byKey }) => Object.values(byKey).filter((report) => report.hasNews && !report.isHidden).length,
  );
  if (useIsTyping()) return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name as keyof TabRoutes}
          isOn={index === state.index}
          newsCount={name === 'History' ? newsCount : 0}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, height: size.tabBar - size.hairline, alignItems: 'center', justifyContent: 'center' },
  news: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    marginLeft: space.xs,
    minWidth: space.gutter,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sos,
  },
}));
