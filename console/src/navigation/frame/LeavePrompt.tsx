import {useBeforeUnload, useBlocker} from 'react-router';
import {DiscardDialog} from '../../components/Form/DiscardDialog';
import {unsavedForms} from '../../components/Form/unsaved';

function warnOfUnload(event: BeforeUnloadEvent): void {
  if (unsavedForms.size > 0) {
    event.preventDefault();
  }
}

export function LeavePrompt() {
  useBeforeUnload(warnOfUnload);
  const blocker = useBlocker(({historyAction}) =>
    [...unsavedForms.values()].some(
      place => place === 'page' || historyAction === 'POP',
    ),
  );
  return (
    blocker.state === 'blocked' && (
      <DiscardDialog onDiscard={blocker.proceed} onKeep={blocker.reset} />
    )
  );
}
