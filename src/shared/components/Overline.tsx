import { StyleSheet, type TextProps } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { locales } from '@/shared/locales';

import { AppText } from './AppText';

// Letter spacing would disconnect the letters of these scripts.
const JOINED_SCRIPTS = ['Arab', 'Deva'];

type Props = TextProps & { children: string };

/** A small uppercase label. `textTransform` ignores the language's rules, such as Turkish İ. */
export function Overline({ children, style, ...textProps }: Props) {
  const { language } = useLocalizer();
  const isJoined = JOINED_SCRIPTS.includes(locales[language].script);
  return (
    <AppText
      variant="captionStrong"
      color="accent"
      style={[!isJoined && styles.spaced, style]}
      {...textProps}
    >
      {children.toLocaleUpperCase(language)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  spaced: { letterSpacing: 0.8 },
});
