import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type StackNavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenGuard } from '@/components/ScreenGuard';
import { closeAllSheets, SheetHost } from '@/components/sheets/SheetHost';
import { Stack } from '@/components/ui/layout';
import { SosSheet } from '@/features/sos/SosSheet';
import type { ScreenName, StackRoutes } from '@/lib/routes';
import { useSos } from '@/stores/sos';
import { useTheme } from '@/theme';
import { Header } from './Header';
import { LaterScreen, useLaterParts } from './LaterScreen';
import { navigationRef } from './navigationRef';
import { NO_HEADER } from './noHeader';
import { Tabs } from './Tabs';

const Root = createNativeStackNavigator<StackRoutes>();
const KEEP_PAGE_TITLE = { enabled: false };

function Sos(): ReactElement | null {
  const SlidingSheet = useLaterParts((state) => state.parts?.SwipeSheet);
  return useSos((state) => state.isOpen) ? <SosSheet SlidingSheet={SlidingSheet} /> : null;
}

function Toasts(): ReactElement | null {
  const { parts } = useLaterParts();
  return parts ? <parts.ToastHost /> : null;
}

function Frame({
  state,
  children,
}: {
  state: StackNavigationState<StackRoutes>;
  children: ReactNode;
}): ReactElement {
  const route = state.routes[state.index]!;
  const screen = route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Plan') : route.name;
  return (
    <Stack fills>
      <Header screen={screen as ScreenName} isPushed={state.index > 0} />
      <SheetHost>
        {children}
        {/* Under the sheets, where a toast cannot cover a call button. */}
        <Toasts />
      </SheetHost>
      <Sos />
    </Stack>
  );
}

export function RootStack({ onReady }: { onReady: () => void }): ReactElement {
  const { colors, isNight } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const theme = useMemo(() => {
    const base = isNight ? DarkTheme : DefaultTheme;
    const { accent: primary, page: background, card, text, hairline: border } = colors;
    return { ...base, colors: { ...base.colors, primary, background, card, text, border } };
  }, [colors, isNight]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={KEEP_PAGE_TITLE}
      onReady={onReady}
      onStateChange={closeAllSheets}
    >
      <Root.Navigator
        screenOptions={NO_HEADER}
        layout={({ state, children }) => (
          <Frame state={state as StackNavigationState<StackRoutes>}>{children}</Frame>
        )}
        screenLayout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
      >
        <Root.Screen name="Tabs" component={Tabs} />
        <Root.Group screenOptions={{ contentStyle: { paddingBottom: bottom } }}>
          <Root.Screen name="TollInfo" component={LaterScreen} />
          <Root.Screen name="Incident" component={LaterScreen} />
          <Root.Screen name="Settings" component={LaterScreen} />
        </Root.Group>
      </Root.Navigator>
    </NavigationContainer>
  );
}
