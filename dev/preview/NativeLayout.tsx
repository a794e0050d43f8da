import { useCalendars, useLocales } from 'expo-localization';
import { type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { resolveLocalizerOptions } from '@/core/i18n/localizer';
import { useSettingsStore } from '@/core/storage/stores/settingsStore';
import { isRightToLeftLanguage } from '@/shared/locales';
import { colors } from '@/shared/theme/tokens';

// On a phone, a Text is never wider than its parent, its `left` alignment is the start of the
// layout direction, and nothing shrinks by default.
// Tab labels have the font of all other text, and a Switch keeps its `thumbColor` when it is on.
// A multiline TextInput grows with its text.
const NATIVE_LAYOUT_CSS = `
  :where([dir='auto']) { flex-shrink: 0; min-width: 0; max-width: 100%; }
  button { text-align: start; }
  [dir='auto'][style*='text-align: left'] {
    text-align: -webkit-match-parent !important;
    text-align: match-parent !important;
  }
  svg { flex-shrink: 0; }
  textarea { field-sizing: content; }
  [role='tab'] [dir] { font-family: -apple-system, BlinkMacSystemFont, Roboto, sans-serif !important; }
  div:has(+ [role='switch']) { background-color: ${colors.text} !important; }
`;

type Props = { children: ReactNode };

/** Makes the browser lay out `children` as a phone does, in the app's language and direction. */
export function NativeLayout({ children }: Props) {
  const { language } = resolveLocalizerOptions(useSettingsStore(), useLocales(), useCalendars());
  const dir = isRightToLeftLanguage(language) ? 'rtl' : 'ltr';

  // A Modal is a portal, so it inherits from the document.
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { lang: language, dir });
  }, [language, dir]);

  // react-native-web resolves `start` and `end` from `dir`, which React Native's types lack.
  return (
    <View {...{ dir }} style={{ flex: 1 }}>
      <style>{NATIVE_LAYOUT_CSS}</style>
      {children}
    </View>
  );
}
