import { useController } from 'react-hook-form';

import { constraints } from '@/core/api/generated/constraints';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Section } from '@/shared/components/Section';
import { FormTextField } from '@/shared/forms/FormTextField';

import { StatePicker } from './StatePicker';
import { TagPicker } from './TagPicker';
import type { ReportFormValues } from '../reportFormSchema';

/** The state, tags and note of the enclosing FormProvider. */
export function ReportFields() {
  const { t } = useLocalizer();
  const { field: stateField } = useController<ReportFormValues, 'state'>({ name: 'state' });
  const { field: tagsField } = useController<ReportFormValues, 'tags'>({ name: 'tags' });
  return (
    <>
      <StatePicker value={stateField.value} onChange={stateField.onChange} />
      <Section title={t('reports.details')}>
        <TagPicker value={tagsField.value} onChange={tagsField.onChange} />
        <FormTextField
          multiline
          isLabelHidden
          name="note"
          label={t('reports.note')}
          characterLimit={constraints.ReportForm.note.maxLength}
        />
      </Section>
    </>
  );
}
