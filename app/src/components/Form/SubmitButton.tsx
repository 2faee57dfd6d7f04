import {Button} from '../Button/Button';
import {Notice} from '../Notice/Notice';
import type {Submission} from './useSubmission';

interface Props {
  submission: Submission;
  label: string;
  variant?: 'primary' | 'danger';
}

/** A form's main button, under the reason why its last press failed. */
export function SubmitButton({submission, ...button}: Props) {
  const {submit, isBusy, failure} = submission;
  return (
    <>
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <Button {...button} busy={isBusy} onPress={submit} />
    </>
  );
}
