import { type Control, Controller } from 'react-hook-form';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Section } from '@/shared/components/Section';
import { TextField } from '@/shared/components/TextField';

import { StatePicker } from './StatePicker';
import { TagPicker } from './TagPicker';
import { MAX_NOTE_LENGTH, type ReportFormValues } from '../reportFormSchema';

type Props = { control: Control<ReportFormValues> };

export function ReportFields({ control }: Props) {
  const { t } = useLocalizer();
  return (
    <>
      <Controller
        control={control}
        name="state"
        render={({ field }) => <StatePicker value={field.value} onChange={field.onChange} />}
      />
      <Section title={t('reports.details')}>
        <Controller
          control={control}
          name="tags"
          render={({ field }) => <TagPicker value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="note"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              multiline
              isLabelHidden
              label={t('reports.note')}
              characterLimit={MAX_NOTE_LENGTH}
              errorMessage={fieldState.error && t('reports.noteTooLong')}
              value={field.value}
              onChangeText={field.onChange}
            />
          )}
        />
      </Section>
    </>
  );
}
