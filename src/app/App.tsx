import { PortalProvider } from '@gorhom/portal';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { RootStack } from '@/navigation/RootStack';
import { selectLanguage, useSettings } from '@/stores/settings';
import { palettes, ThemeContext, type Theme } from '@/theme';
import { useFontScale } from '@/theme/typeface';
import { Shell } from './Shell';
import { launch } from './launch';

const LARGE_TEXT_FROM = 1.3;

function useCurrentTheme(): Theme {
  const isNight = useColorScheme() === 'dark';
  const script = useSettings(selectLanguage) === 'hi' ? 'devanagari' : 'latin';
  const isLargeText = useFontScale() >= LARGE_TEXT_FROM;
  return useMemo(
    () => ({ colors: palettes[isNight ? 'night' : 'day'], isNight, script, isLargeText }),
    [isNight, script, isLargeText],
  );
}

export function App(): ReactElement | null {
  const theme = useCurrentTheme();
  const [onFirstScreen, setOnFirstScreen] = useState<() => void>();
  useEffect(() => launch((next) => setOnFirstScreen(() => next)), []);
  if (!onFirstScreen) return null;

  return (
    <ThemeContext value={theme}>
      <PortalProvider shouldAddRootHost={false}>
        <Shell>
          <RootStack onReady={onFirstScreen} />
        </Shell>
      </PortalProvider>
    </ThemeContext>
  );
}
