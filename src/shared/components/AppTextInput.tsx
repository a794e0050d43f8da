import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { colors, maxFontScales } from '@/shared/theme/tokens';

type Props = TextInputProps & { ref?: Ref<TextInput> };

export function AppTextInput({ style, ...inputProps }: Props) {
  const { language, isRightToLeft } = useLocalizer();
  return (
    <TextInput
      accessibilityLanguage={language}
      maxFontSizeMultiplier={maxFontScales.text}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      style={[
        {
          color: colors.text,
          fontSize: 16,
          // Android orders a value without letters, such as "38.7, -9.1", by the view's direction.
          direction: 'ltr',
          // Unlike Text, TextInput does not swap left and right.
          textAlign: isRightToLeft ? 'right' : 'left',
        },
        style,
      ]}
      {...inputProps}
    />
  );
}
