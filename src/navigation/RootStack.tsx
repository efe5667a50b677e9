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
import { closeAllSheets, SheetHost } from '@/components/sheets/SheetHost';
import { Stack } from '@/components/ui/layout';
import { useCorePhase } from '@/core/lifetime';
import { SosSheet } from '@/features/sos/SosSheet';
import type { ScreenName, StackRoutes } from '@/lib/routes';
import { useSos } from '@/stores/sos';
import { useTheme } from '@/theme';
import { deferredExtra, deferredScreen, partIfLoaded } from './deferred';
import { Header, NO_HEADER } from './Header';
import { navigationRef } from './navigationRef';
import { OpenElsewhere } from './OpenElsewhere';
import { Tabs } from './Tabs';

const Root = createNativeStackNavigator<StackRoutes>();
const KEEP_PAGE_TITLE = { enabled: false };

const TollInfoScreen = deferredScreen('TollInfoScreen');
const DriveScreen = deferredScreen('DriveScreen');
const IncidentScreen = deferredScreen('IncidentScreen');
const SettingsScreen = deferredScreen('SettingsScreen');
const ToastHost = deferredExtra('ToastHost');
const DriveKeeper = deferredExtra('DriveKeeper');

const openDrive = (): void => navigationRef.navigate('Drive', undefined, { pop: true });

function Sos(): ReactElement | null {
  return useSos((state) => state.isOpen) ? (
    <SosSheet SlidingSheet={partIfLoaded('SwipeSheet')} Share={partIfLoaded('SosShare')} />
  ) : null;
}

function Frame({
  state,
  children,
}: {
  state: StackNavigationState<StackRoutes>;
  children: ReactNode;
}): ReactElement {
  const isReplaced = useCorePhase() === 'replaced';
  const route = state.routes[state.index]!;
  const screen = route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Plan') : route.name;
  return (
    <Stack fills>
      <Header screen={screen as ScreenName} isPushed={state.index > 0} />
      <SheetHost>
        {!isReplaced && <DriveKeeper screen={screen as ScreenName} onOpen={openDrive} />}
        {isReplaced ? <OpenElsewhere /> : children}
        {/* Under the sheets, where a toast cannot cover a call button. */}
        <ToastHost />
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
      >
        <Root.Screen name="Tabs" component={Tabs} />
        <Root.Group screenOptions={{ contentStyle: { paddingBottom: bottom } }}>
          <Root.Screen name="TollInfo" component={TollInfoScreen} />
          <Root.Screen name="Drive" component={DriveScreen} />
          <Root.Screen name="Incident" component={IncidentScreen} />
          <Root.Screen name="Settings" component={SettingsScreen} />
        </Root.Group>
      </Root.Navigator>
    </NavigationContainer>
  );
}
