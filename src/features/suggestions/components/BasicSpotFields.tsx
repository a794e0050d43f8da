import { constraints } from '@/core/api/generated/constraints';
import { coverValues, surfaceValues } from '@/core/api/generated/schema';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { FormChoiceField } from '@/shared/forms/FormChoiceField';
import { FormTextField } from '@/shared/forms/FormTextField';

import { PositionField } from './PositionField';

type Props = { editedSpotId?: string; initialZoom?: number };

/** The fields of `createBasicSpotSchema`, which the suggestion form and the spot form share. */
export function BasicSpotFields({ editedSpotId, initialZoom }: Props) {
  const { t } = useLocalizer();
  return (
    <>
      <PositionField editedSpotId={editedSpotId} initialZoom={initialZoom} />
      <FormTextField
        name="name"
        label={t('suggestions.name')}
        characterLimit={constraints.SpotFields.name.maxLength}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormChoiceField
        name="surface"
        label={t('suggestions.surface')}
        options={surfaceValues}
        getOptionLabel={(surface) => t(`spots.surfaces.${surface}`)}
      />
      <FormChoiceField
        name="covered"
        label={t('suggestions.cover')}
        options={coverValues}
        getOptionLabel={(cover) => t(`spots.covers.${cover}`)}
      />
    </>
  );
}
