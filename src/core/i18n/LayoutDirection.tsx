import { LocaleProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from './useLocalizer';

type Props = { children: ReactNode };

/**
 * Lays out `children`, including modals and navigation gestures, in the language's direction.
 * I18nManager would need a reload after each change, so app.config.js keeps it left to right.
 */
export function LayoutDirection({ children }: Props) {
  const direction = useLocalizer().isRightToLeft ? 'rtl' : 'ltr';
  return (
    <LocaleProvider direction={direction}>
      <View testID="layout-root" style={{ flex: 1, direction }}>
        {children}
      </View>
    </LocaleProvider>
  );
}
