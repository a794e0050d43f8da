import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader speak `message` on mount and on each change. iOS ignores `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  const navigation = use(NavigationContext);
  // Other tabs and covered screens stay mounted. `navigation` is undefined outside a screen.
  const isVisible = useEffectEvent(() => navigation?.isFocused() ?? true);

  useEffect(() => {
    if (message !== undefined && isVisible()) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
