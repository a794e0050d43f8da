import { type Ref, useState } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';

import { useIsTextLarge } from '@/shared/hooks/useIsTextLarge';
import { countCodePoints } from '@/shared/text';
import { colors, radii, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';

type Props = Omit<TextInputProps, 'style' | 'maxLength' | 'onFocus'> & {
  label: string;
  /** Uses `label` only as the accessible name and the placeholder. */
  isLabelHidden?: boolean;
  /** Shows a counter in code points. Longer input is kept, so validation must report it. */
  characterLimit?: number;
  errorMessage?: string;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  characterLimit,
  errorMessage,
  onBlur,
  ...inputProps
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const isTextLarge = useIsTextLarge();
  const characterCount = countCodePoints(inputProps.value ?? '');
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="labelStrong">{label}</AppText>}
      <View
        style={[
          styles.frame,
          !isTextLarge && styles.inlineCounter,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        <AppTextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          placeholder={isLabelHidden ? label : undefined}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !isTextLarge && styles.inlineInput,
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            color={characterCount > characterLimit ? 'danger' : 'secondaryText'}
            style={styles.counter}
          >
            {`${characterCount}/${characterLimit}`}
          </AppText>
        )}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  inlineCounter: { flexDirection: 'row' },
  inlineInput: { flex: 1, minWidth: 0 },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // The frame, which includes the counter, shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end', paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
