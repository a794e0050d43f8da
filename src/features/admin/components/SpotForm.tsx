import Check from 'lucide-react-native/icons/check';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { constraints } from '@/core/api/generated/constraints';
import { areaValues } from '@/core/api/generated/schema';
import type { Spot } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { BasicSpotForm } from '@/features/suggestions/components/BasicSpotForm';
import { Notice } from '@/shared/components/Notice';
import { createResolver } from '@/shared/forms/createResolver';
import { FormChoiceField } from '@/shared/forms/FormChoiceField';
import { FormTextField } from '@/shared/forms/FormTextField';
import { navigateBack } from '@/shared/navigation';

import { SpotStatusRows } from './SpotStatusRows';
import type { SpotMutation } from '../queries/spots';
import { createSpotSchema, type SpotFormValues } from '../spotForm';

type Props = {
  title: string;
  defaultValues: SpotFormValues;
  mutation: SpotMutation;
  editedSpot?: Spot;
  /** Shown beside the access field, which the curator writes from it. */
  suggestionNote?: string | null;
};

/** Creates a spot, or edits, hides and restores `editedSpot`. It closes once `mutation` succeeds. */
export function SpotForm({ title, defaultValues, mutation, editedSpot, suggestionNote }: Props) {
  const { t } = useLocalizer();
  const form = useForm({ resolver: createResolver(createSpotSchema(t)), defaultValues });

  // An effect runs after the render that lifts the UnsavedChangesGuard; onSuccess runs before it.
  useEffect(() => {
    if (mutation.isSuccess) {
      navigateBack();
    }
  }, [mutation.isSuccess]);

  return (
    <BasicSpotForm
      title={title}
      submitLabel={t(editedSpot ? 'admin.spots.save' : 'admin.spots.publish')}
      submitIcon={editedSpot ? Check : MapPinPlus}
      form={form}
      mutation={mutation}
      editedSpotId={editedSpot?.id}
    >
      <FormChoiceField
        name="area"
        label={t('admin.spots.area')}
        options={areaValues}
        getOptionLabel={(area) => t(`spots.areas.${area}`)}
      />
      <FormTextField
        name="nameShort"
        label={t('admin.spots.nameShort')}
        characterLimit={constraints.SpotFields.nameShort.maxLength}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        multiline
        name="access"
        label={t('spots.gettingThere')}
        characterLimit={constraints.SpotFields.access.maxLength}
      />
      {suggestionNote ? <Notice icon={MessageSquareText} message={suggestionNote} /> : null}
      {editedSpot && <SpotStatusRows dryingFactor={editedSpot.dryingFactor} />}
    </BasicSpotForm>
  );
}
