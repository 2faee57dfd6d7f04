import {useErrorText} from '../../utils/hooks/errors';
import {Notice} from '../Notice/Notice';

export function FailureNotice({error}: {error: unknown}) {
  const errorText = useErrorText();
  return error ? <Notice tone="danger">{errorText(error)}</Notice> : null;
}
