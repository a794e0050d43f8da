import { StyleSheet, type TextProps } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { hasComplexScript } from '@/shared/locales';

import { AppText } from './AppText';

type Props = TextProps & { children: string };

/** A small uppercase label. `textTransform` ignores the language's rules, such as Turkish İ. */
export function Overline({ children, style, ...textProps }: Props) {
  const { language } = useLocalizer();
  return (
    <AppText
      variant="captionStrong"
      color="accent"
      // Letter spacing would disconnect joined letters.
      style={[!hasComplexScript(language) && styles.spaced, style]}
      {...textProps}
    >
      {children.toLocaleUpperCase(language)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  spaced: { letterSpacing: 0.8 },
});
