import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say the text when it appears or changes. A browser goes by the element's role. */
export function useAnnouncement(text: string | undefined): void {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    // Tabs stay mounted when they are not on show.
    if (text && screen?.isFocused() !== false) AccessibilityInfo.announceForAccessibility(text);
  }, [text, screen]);
}
