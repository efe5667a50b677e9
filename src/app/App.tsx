import { PortalProvider } from '@gorhom/portal';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useCorePhase } from '@/core/lifetime';
import { atMost, succeeds, whenStore } from '@/lib/async';
import { navigationRef } from '@/navigation/navigationRef';
import { RootStack } from '@/navigation/RootStack';
import { onNotificationTap } from '@/services/device/notifications';
import { selectLanguage, useSettings } from '@/stores/settings';
import { palettes, ThemeContext, type Theme } from '@/theme';
import { loadFonts, loadLaterFonts, useFontScale } from '@/theme/typeface';
import { Shell } from './Shell';

const LARGE_TEXT_FROM = 1.3;
/** SOS never waits for storage longer than this. */
const STORAGE_PATIENCE_MS = 500;

function useCurrentTheme(): Theme {
  const isNight = useColorScheme() === 'dark';
  const script = useSettings(selectLanguage) === 'hi' ? 'devanagari' : 'latin';
  const isLargeText = useFontScale() >= LARGE_TEXT_FROM;
  return useMemo(
    () => ({ colors: palettes[isNight ? 'night' : 'day'], isNight, script, isLargeText }),
    [isNight, script, isLargeText],
  );
}

/** Whether the fonts are in, and the last trip with them unless storage is slow. */
function useIsReadyToShow(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const loading = whenStore(useCorePhase, (phase) => phase !== 'loading');
    void Promise.all([succeeds(loadFonts()), atMost(STORAGE_PATIENCE_MS, loading)]).then(() =>
      setIsReady(true),
    );
  }, []);
  return isReady;
}

const openReport = (reportKey: string): void => navigationRef.navigate('Incident', { reportKey });

export function App(): ReactElement | null {
  const theme = useCurrentTheme();
  const [canNavigate, setCanNavigate] = useState(false);
  useEffect(() => {
    if (!canNavigate) return undefined;
    loadLaterFonts();
    return onNotificationTap(openReport);
  }, [canNavigate]);
  if (!useIsReadyToShow()) return null;

  return (
    <ThemeContext value={theme}>
      <PortalProvider shouldAddRootHost={false}>
        <Shell>
          <RootStack onReady={() => setCanNavigate(true)} />
        </Shell>
      </PortalProvider>
    </ThemeContext>
  );
}
