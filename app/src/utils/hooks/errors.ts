import {problemOf} from '@douz/domain/failures/fields';
import {useCallback} from 'react';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ApiError, hasCode, type ErrorCode} from '../../services/http/ApiError';

/** Turns any error into a sentence that says what to do next. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(
    error => {
      if (!(error instanceof ApiError)) {
        return t('errors.unexpected');
      }
      const wait = error.details.retryAfterSeconds;
      return wait && hasCode(error, 'rate_limited', 'link_locked')
        ? t('errors.wait', {count: Math.ceil(wait / 60)})
        : t(`errors.${error.code}`);
    },
    [t],
  );
}

/**
 * Puts a refusal beside the field that it names, or that `fieldByCode` gives.
 * Any other error goes to `formState.errors.root`.
 */
export function useFormFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldByCode: Partial<Record<ErrorCode, NoInfer<Path<Values>>>> = {},
): (error: unknown) => void {
  const errorText = useErrorText();
  const isField = (name?: string): name is Path<Values> =>
    name !== undefined && name in form.getValues();

  function complaintsOf(error: ApiError) {
    const {field, fields} = error.details;
    return (
      fields?.map(each => ({...each, message: problemOf(each.problem)})) ?? [
        {field: fieldByCode[error.code] ?? field, message: errorText(error)},
      ]
    );
  }

  return error => {
    // Fields translate a schema's problem; a refusal comes already translated.
    const type = hasCode(error, 'invalid_input') ? 'validate' : 'server';
    const placed = (
      error instanceof ApiError ? complaintsOf(error) : []
    ).flatMap(({field, message}) => (isField(field) ? [{field, message}] : []));
    placed.forEach(({field, message}, index) =>
      form.setError(field, {type, message}, {shouldFocus: index === 0}),
    );
    if (placed.length === 0) {
      form.setError('root', {type: 'server', message: errorText(error)});
    }
  };
}
