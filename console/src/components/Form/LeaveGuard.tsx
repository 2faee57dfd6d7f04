import {useUnsaved} from './unsaved';

/** Asks before another page, or a reload, takes away what was typed. */
export function LeaveGuard({when}: {when: boolean}) {
  useUnsaved(when, 'page');
  return null;
}
