import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Validates a flat form with `schema`, and reports each field's first issue.
 * With @hookform/resolvers, Metro would bundle both libraries twice, as CommonJS and as ESM.
 */
export function createResolver<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) {
      return { values: result.output, errors: {} };
    }
    const errors = result.issues.map((issue) => [
      v.getDotPath(issue),
      { type: issue.type, message: issue.message },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Input> };
  };
}
