import type {ComponentProps} from 'react';
import {useFormState} from 'react-hook-form';
import {Button} from '../Button/Button';

export function SubmitButton(button: ComponentProps<typeof Button>) {
  const {isSubmitting} = useFormState();
  return <Button type="submit" isPending={isSubmitting} {...button} />;
}
