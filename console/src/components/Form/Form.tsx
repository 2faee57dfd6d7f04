import {useRef, type PropsWithChildren, type SyntheticEvent} from 'react';
import {Form as AriaForm} from 'react-aria-components';
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {Notice} from '../Notice/Notice';
import {useFormFailure, type FieldByCode} from './useFormFailure';

export interface FormProps<
  Values extends FieldValues,
  Output,
> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  /** The form is busy until this settles, and shows what it rejects with. */
  onSubmit: (values: Output) => unknown;
  fieldByCode?: NoInfer<FieldByCode<Values>>;
  id?: string;
  className?: string;
}

export function Form<Values extends FieldValues, Output>({
  form,
  onSubmit,
  fieldByCode,
  id,
  className = 'flex flex-col gap-1',
  children,
}: FormProps<Values, Output>) {
  const showFailure = useFormFailure(form, fieldByCode);
  const {errors} = useFormState({control: form.control});
  // State would come too late for a second Enter in the same frame.
  const isBusy = useRef(false);

  async function submit(event: SyntheticEvent) {
    event.preventDefault();
    // React would carry it from a dialog's form to the form behind.
    event.stopPropagation();
    if (!isBusy.current) {
      isBusy.current = true;
      await form
        .handleSubmit(values => onSubmit(values))()
        .catch(showFailure);
      isBusy.current = false;
    }
  }

  return (
    <FormProvider {...form}>
      <AriaForm
        id={id}
        validationBehavior="aria"
        onSubmit={submit}
        className={className}>
        {errors.root?.message && (
          <Notice tone="danger" className="col-span-full mb-3">
            {errors.root.message}
          </Notice>
        )}
        {children}
      </AriaForm>
    </FormProvider>
  );
}
