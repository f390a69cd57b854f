import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import { ValidationError, type InferType, type ObjectSchema } from 'yup';

/**
 * Validates a form with `schema`. Metro resolves `@hookform/resolvers/yup` to its CommonJS build,
 * which would add a second copy of react-hook-form to the bundle.
 */
export function createFormResolver<Values extends FieldValues>(
  schema: ObjectSchema<Values>
): Resolver<Values, unknown, InferType<typeof schema>> {
  return async (values, _context, options) => {
    try {
      return { values: await schema.validate(values, { abortEarly: false }), errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const errorsByPath: Record<string, FieldError> = {};
      for (const { path = '', type = '', message } of error.inner) {
        errorsByPath[path] ??= { type, message };
      }
      return { values: {}, errors: toNestErrors(errorsByPath, options) };
    }
  };
}
