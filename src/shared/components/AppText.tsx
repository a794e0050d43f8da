import { StyleSheet, Text, type TextProps } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { locales } from '@/shared/locales';
import { type ColorName, colors, HEADLINE_FONT_FAMILY } from '@/shared/theme/tokens';

type Variant = keyof typeof variantStyles;

type Props = TextProps & { variant?: Variant; color?: ColorName };

const HEADLINE_VARIANTS: Variant[] = ['display', 'title', 'heading'];

// Headlines start large; at 200% a single word would no longer fit a narrow phone.
const MAX_HEADLINE_SCALE = 1.3;
const MAX_TEXT_SCALE = 2;

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: Props) {
  const { language } = useLocalizer();
  const isHeadline = HEADLINE_VARIANTS.includes(variant);
  const headlineFont = locales[language].script === 'Latn' ? styles.serif : styles.systemBold;
  return (
    <Text
      maxFontSizeMultiplier={isHeadline ? MAX_HEADLINE_SCALE : MAX_TEXT_SCALE}
      style={[variantStyles[variant], isHeadline && headlineFont, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create({
  display: { fontSize: 40, lineHeight: 48 },
  title: { fontSize: 28, lineHeight: 36 },
  heading: { fontSize: 22, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 20 },
  labelStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({
  serif: { fontFamily: HEADLINE_FONT_FAMILY },
  systemBold: { fontWeight: '700' },
});
