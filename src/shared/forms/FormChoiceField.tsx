import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { FieldError } from '@/shared/components/FieldError';
import { spacing } from '@/shared/theme/tokens';

type Props<Option> = {
  name: string;
  label: string;
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
};

/** A radio group of chips, bound to the field `name` of the enclosing FormProvider. */
export function FormChoiceField<Option extends string>({
  name,
  label,
  options,
  getOptionLabel,
}: Props<Option>) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <View style={styles.field}>
      <AppText variant="labelStrong">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            isSelected={field.value === option}
            onPress={() => field.onChange(option)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
