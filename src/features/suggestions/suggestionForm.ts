import * as v from 'valibot';

import { ApiError } from '@/core/api/ApiError';
import { constraints } from '@/core/api/generated/constraints';
import { coverValues, surfaceValues } from '@/core/api/generated/schema';
import type { Translator } from '@/core/i18n/translator';
import { createLineSchema, createTextSchema } from '@/shared/forms/textSchemas';
import type { Coordinate } from '@/shared/geography';

import { formatPosition, isInRegion, LISBON_CENTER, parsePosition } from './position';

/** The rules of the fields that a suggestion has in common with a spot. */
export function createBasicSpotSchema(t: Translator) {
  const formatMessage = t('suggestions.positionInvalid', {
    example: formatPosition(LISBON_CENTER),
  });
  return v.object({
    position: v.pipe(
      v.string(),
      v.transform(parsePosition),
      v.object({ lat: v.number(), lon: v.number() }, formatMessage),
      v.check(isInRegion, t('suggestions.outsideRegion')),
    ),
    name: createLineSchema(constraints.SpotFields.name, t),
    surface: v.picklist(surfaceValues),
    covered: v.picklist(coverValues),
  });
}

export type BasicSpotValues = v.InferInput<ReturnType<typeof createBasicSpotSchema>>;

export function createBasicSpotValues(position: Coordinate): BasicSpotValues {
  return { position: formatPosition(position), name: '', surface: 'concrete', covered: 'no' };
}

export function createSuggestionSchema(t: Translator) {
  return v.pipe(
    v.object({
      ...createBasicSpotSchema(t).entries,
      note: createTextSchema(constraints.SuggestionRequest.note, t),
    }),
    v.transform(({ position, note, ...fields }) => ({
      ...fields,
      ...position,
      note: note || null,
    })),
  );
}

/** The names of the fields of `formValues` that the server refused with `error`. */
export function getRefusedFieldNames(error: Error, formValues: BasicSpotValues): string[] {
  const requestFieldNames = error instanceof ApiError ? error.fields : [];
  return requestFieldNames
    .map((name) => (name === 'lat' || name === 'lon' ? 'position' : name))
    .filter((name) => name in formValues);
}
