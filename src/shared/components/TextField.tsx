import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { countCodePoints } from '@/shared/text';
import { colors, radii, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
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
  const characterCount = countCodePoints(inputProps.value ?? '');
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="labelStrong">{label}</AppText>}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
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
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // The frame, which includes the counter, shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: 16,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end', paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
