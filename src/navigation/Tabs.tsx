import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenGuard } from '@/components/ScreenGuard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TabRoutes } from '@/lib/routes';
import { PlanScreen } from '@/screens/PlanScreen';
import { useMyReports } from '@/stores/myReports';
import { size, space, useTheme } from '@/theme';
import { LaterScreen, useLaterParts } from './LaterScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = {
  Plan: 'map',
  Amenities: 'compass',
  Report: 'warning',
  History: 'time',
  Alerts: 'speedometer',
} as const satisfies Record<keyof TabRoutes, string>;

/** Five labels share the width, so they grow only a little with the phone's text size. */
const LABEL_MAX_SCALE = 1.1;

function PlanTab(): ReactElement {
  return <PlanScreen Details={useLaterParts((state) => state.parts?.JourneyDetails)} />;
}

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const newsCount = useMyReports(
    (state) => Object.values(state.byKey).filter((report) => report.hasNews && !report.isHidden).length,
  );

  function optionsFor(name: keyof TabRoutes): BottomTabNavigationOptions {
    const label = t(`common.screen.${name}`);
    const badge = name === 'History' && newsCount > 0 ? newsCount : undefined;
    return {
      headerShown: false,
      tabBarHideOnKeyboard: true,
      tabBarButtonTestID: `tab-${name.toLowerCase()}`,
      tabBarAccessibilityLabel: badge ? `${label}, ${t('history.newsCount', { count: badge })}` : label,
      tabBarBadge: badge,
      tabBarBadgeStyle: { backgroundColor: colors.sos, color: colors.sosText },
      tabBarStyle: { height: size.tabBar + bottom, paddingTop: space.xs },
      tabBarLabelPosition: 'below-icon',
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
          color={focused ? 'accent' : 'muted'}
          size="large"
        />
      ),
      tabBarLabel: ({ focused }) => (
        <Text
          variant="caption"
          color={focused ? 'accent' : 'muted'}
          isMedium={focused}
          maxScale={LABEL_MAX_SCALE}
          style={labelStyle}
        >
          {label}
        </Text>
      ),
    };
  }

  return (
    <Tab.Navigator
      screenOptions={({ route }) => optionsFor(route.name)}
      screenLayout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
    >
      <Tab.Screen name="Plan" component={PlanTab} />
      <Tab.Screen name="Amenities" component={LaterScreen} />
      <Tab.Screen name="Report" component={LaterScreen} />
      <Tab.Screen name="History" component={LaterScreen} />
      <Tab.Screen name="Alerts" component={LaterScreen} />
    </Tab.Navigator>
  );
}

// Takes back the item's own padding, which "Amenities" needs on a narrow phone.
const labelStyle = { marginHorizontal: -space.sm };
