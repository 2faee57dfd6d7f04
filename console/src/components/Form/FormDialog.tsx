import {useId, useState} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {Dialog} from '../Dialog/Dialog';
import {DiscardDialog} from './DiscardDialog';
import {Form, type FormProps} from './Form';
import {useUnsaved} from './unsaved';

interface Props<Values extends FieldValues, Output> extends FormProps<
  Values,
  Output
> {
  title: string;
  submitLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
  wide?: boolean;
  /** Without it, the dialog closes once `onSubmit` has succeeded. */
  staysOpen?: boolean;
  onClose: () => void;
}

export function FormDialog<Values extends FieldValues, Output>({
  title,
  submitLabel,
  cancelLabel,
  destructive,
  wide,
  staysOpen,
  onClose,
  onSubmit,
  ...form
}: Props<Values, Output>) {
  const {t} = useTranslation();
  const id = useId();
  const {isDirty, isSubmitting} = useFormState({control: form.form.control});
  const [isAsking, setAsking] = useState(false);
  useUnsaved(isDirty && !isSubmitting, 'dialog');

  function leave() {
    if (isSubmitting) {
      return;
    }
    if (isDirty) {
      setAsking(true);
    } else {
      onClose();
    }
  }

  async function submit(values: Output) {
    await onSubmit(values);
    onClose();
  }

  const footer = (
    <>
      <Button variant="secondary" onPress={leave}>
        {cancelLabel ?? t('common.cancel')}
      </Button>
      <Button
        type="submit"
        form={id}
        variant={destructive ? 'danger' : 'primary'}
        isPending={isSubmitting}>
        {submitLabel ?? t('common.save')}
      </Button>
    </>
  );
  return (
    <Dialog title={title} wide={wide} onClose={leave} footer={footer}>
      <Form {...form} id={id} onSubmit={staysOpen ? onSubmit : submit} />
      {isAsking && (
        <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />
      )}
    </Dialog>
  );
}
