import {useBeforeUnload, useBlocker} from 'react-router';
import {DiscardDialog} from './DiscardDialog';

/** Asks before another page, or a reload, takes away what was typed. */
export function LeaveGuard({when}: {when: boolean}) {
  const blocker = useBlocker(when);
  useBeforeUnload(event => {
    if (when) {
      event.preventDefault();
    }
  });
  return (
    blocker.state === 'blocked' && (
      <DiscardDialog onDiscard={blocker.proceed} onKeep={blocker.reset} />
    )
  );
}
