import {useErrorText} from '../../utils/hooks/errors';
import {Notice} from '../Notice/Notice';

/** Says why an action failed, and nothing while it has not. */
export function FailureNotice({error}: {error: unknown}) {
  const errorText = useErrorText();
  return error ? <Notice tone="danger" message={errorText(error)} /> : null;
}
