import { use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { hasComplexScript, hasHeadlineFont } from '@/shared/locales';
import { type ColorName, colors, HEADLINE_FONT_FAMILY, maxFontScales } from '@/shared/theme/tokens';

import { MaxFontScaleContext } from './FixedPanel';

type Variant = keyof typeof variantStyles;

type Props = TextProps & { variant?: Variant; color?: ColorName };

const HEADLINE_VARIANTS: Variant[] = ['display', 'title', 'heading'];

// The Latin line heights would clip the marks of a complex script.
const TALL_LINE_HEIGHT_RATIO = 1.5;

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: Props) {
  const { language } = useLocalizer();
  const maxFontScale = use(MaxFontScaleContext);
  const isHeadline = HEADLINE_VARIANTS.includes(variant);
  const variantStyle = variantStyles[variant];
  return (
    <Text
      accessibilityLanguage={language}
      maxFontSizeMultiplier={isHeadline ? maxFontScales.headline : maxFontScale}
      style={[
        variantStyle,
        isHeadline && (hasHeadlineFont(language) ? styles.serif : styles.systemBold),
        hasComplexScript(language) && {
          lineHeight: Math.round(variantStyle.fontSize * TALL_LINE_HEIGHT_RATIO),
        },
        // For Text, `left` is the start of the layout direction. On iOS, `auto` is not.
        { color: colors[color], textAlign: 'left' },
        style,
      ]}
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
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
});

const styles = StyleSheet.create({
  serif: { fontFamily: HEADLINE_FONT_FAMILY },
  systemBold: { fontWeight: '700' },
});
