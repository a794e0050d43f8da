import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '@/shared/components/TextField';

type Props = ComponentProps<typeof TextField> & { name: string };

/** A TextField bound to the field `name` of the enclosing FormProvider. */
export function FormTextField({ name, onChangeText, ...textFieldProps }: Props) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Record<string, string>>({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      errorMessage={error?.message}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
