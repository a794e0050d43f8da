import * as v from 'valibot';

import { constraints } from '@/core/api/generated/constraints';
import { areaValues, spotStatusValues } from '@/core/api/generated/schema';
import type { Spot, Suggestion } from '@/core/api/types';
import type { Translator } from '@/core/i18n/translator';
import { formatPosition, LISBON_CENTER } from '@/features/suggestions/position';
import {
  type BasicSpotValues,
  createBasicSpotSchema,
  createBasicSpotValues,
} from '@/features/suggestions/suggestionForm';
import { createLineSchema, createTextSchema } from '@/shared/forms/textSchemas';
import { countCodePoints } from '@/shared/text';

export function createSpotSchema(t: Translator) {
  return v.pipe(
    v.object({
      ...createBasicSpotSchema(t).entries,
      // The input is empty until an area is picked.
      area: v.pipe(v.string(), v.picklist(areaValues, t('forms.choiceRequired'))),
      nameShort: createLineSchema(constraints.SpotFields.nameShort, t),
      access: createTextSchema(constraints.SpotFields.access, t),
      status: v.picklist(spotStatusValues),
    }),
    v.transform(({ position, status, ...fields }) => ({
      fields: { ...fields, ...position },
      status,
    })),
  );
}

export type SpotFormValues = v.InferInput<ReturnType<typeof createSpotSchema>>;

export const NEW_SPOT_VALUES: SpotFormValues = {
  ...createBasicSpotValues(LISBON_CENTER),
  area: '',
  nameShort: '',
  access: '',
  status: 'active',
};

function getBasicValues({ lat, lon, name, surface, covered }: Spot | Suggestion): BasicSpotValues {
  return { position: formatPosition({ lat, lon }), name, surface, covered };
}

export function getSuggestionValues(suggestion: Suggestion): SpotFormValues {
  const isNameShort =
    countCodePoints(suggestion.name) <= constraints.SpotFields.nameShort.maxLength;
  return {
    ...NEW_SPOT_VALUES,
    ...getBasicValues(suggestion),
    nameShort: isNameShort ? suggestion.name : '',
  };
}

export function getSpotValues(spot: Spot): SpotFormValues {
  const { area, nameShort, access, status } = spot;
  return { ...getBasicValues(spot), area, nameShort, access, status };
}
