import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import type {ErrorCode} from '../../services/http/ApiError';
import {useFormFailure} from '../../utils/hooks/errors';
import {useSinglePress} from '../Button/useSinglePress';

export interface Submission {
  /** For the button and the return key alike: one at a time gets through. */
  submit: () => Promise<void>;
  isBusy: boolean;
  /** A failure that belongs to no field. */
  failure?: string;
  hasUnsaved: boolean;
}

export function useSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
  fieldByCode?: Partial<Record<ErrorCode, NoInfer<Path<Values>>>>,
): Submission {
  const showFailure = useFormFailure(form, fieldByCode);
  const {press, isRunning} = useSinglePress(
    form.handleSubmit(values => send(values).catch(showFailure)),
  );
  const {errors, isDirty, isSubmitSuccessful} = form.formState;
  return {
    submit: press,
    isBusy: isRunning,
    failure: errors.root?.message,
    hasUnsaved: isDirty && !isSubmitSuccessful,
  };
}
