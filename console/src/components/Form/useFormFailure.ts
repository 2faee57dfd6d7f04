import {
  get,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import {ApiError, type ErrorCode} from '../../services/http/ApiError';
import {useErrorText} from '../../utils/hooks/errors';

export type FieldByCode<Values> = Partial<Record<ErrorCode, Path<Values>>>;

/**
 * Puts a refusal beside the field that it names, or that `fieldByCode` gives.
 * Any other error goes to `formState.errors.root`.
 */
export function useFormFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldByCode: FieldByCode<Values> = {},
): (error: unknown) => void {
  const errorText = useErrorText();

  // A list or a group of fields has no line of its own for an error.
  function isField(name?: string): name is Path<Values> {
    const value: unknown = get(form.getValues(), name);
    return value === null || !['undefined', 'object'].includes(typeof value);
  }

  return error => {
    const worded = {type: 'server', message: errorText(error)};
    const refusal = error instanceof ApiError ? error : undefined;
    const field =
      refusal && (fieldByCode[refusal.code] ?? refusal.details.field);
    const problem = refusal?.details.fields?.[0]?.problem;
    if (isField(field)) {
      form.setError(
        field,
        problem ? {type: 'validate', message: problem} : worded,
        {shouldFocus: true},
      );
    } else {
      form.setError('root', worded);
    }
  };
}
