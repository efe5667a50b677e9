import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { deferredExtra } from '@/navigation/deferred';
import { selectLanguage, useSettings } from '@/stores/settings';
import { makeStyles, size, space } from '@/theme';

const ASIDE_WIDTH = 260;
// The browser keeps the page clear of notches itself, so nothing has to be measured before the first render.
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const TryPosition = deferredExtra('TryPosition');

// Without this, tabs that are not on show stay in the page behind the one that is, and take keyboard focus.
enableScreens();

/** In a wide browser the app stands in a phone-width column, with the demo's pretend position beside it. */
export function Shell({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const hasRoomBeside = useWindowDimensions().width >= size.column + 2 * (ASIDE_WIDTH + space.xl);
  const language = useSettings(selectLanguage);
  useEffect(() => void (document.documentElement.lang = language), [language]);

  return (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <View style={styles.desk}>
        <View style={styles.column}>{children}</View>
        {hasRoomBeside && (
          <View role="complementary" style={styles.aside}>
            <TryPosition />
          </View>
        )}
      </View>
    </SafeAreaInsetsContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  desk: { flex: 1, alignItems: 'center', backgroundColor: colors.hairline },
  column: { flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden', backgroundColor: colors.page },
  aside: {
    position: 'absolute',
    top: space.sm,
    left: '50%',
    marginLeft: size.column / 2 + space.xl,
    width: ASIDE_WIDTH,
  },
}));
