import type {
  Face,
  GateVerdict,
  ManualEntry,
  StaffScan,
} from '@douz/domain/contracts/gate';
import {SECOND} from '@douz/domain/rules/time';
import {useEffect, useState} from 'react';
import {drawAttemptKey} from '../../utils/helpers/attempts';
import {useJudgeEntry} from '../../utils/hooks/gate';
import {playSound} from './sounds';

/** A green must be gone before it could pass for the next person's. */
export function timeOnScreen({result, entrant}: GateVerdict): number {
  if (result === 'denied') {
    return 30 * SECOND;
  }
  return (entrant?.identityChanged ? 12 : 6) * SECOND;
}

export type Checkpoint = ReturnType<typeof useCheckpoint>;

/** Only the latest attempt is ever shown, and a new one wipes the last at once. */
export function useCheckpoint(facilityId: string, hasSound: boolean) {
  const judgement = useJudgeEntry();
  const [candidate, setCandidate] = useState<Face>();
  const {data: verdict, variables: latest, reset} = judgement;

  useEffect(() => {
    const timer = verdict && setTimeout(reset, timeOnScreen(verdict));
    return () => clearTimeout(timer);
  }, [verdict, reset]);

  function send(attempt: StaffScan | ManualEntry) {
    setCandidate(undefined);
    judgement.mutate(
      {...attempt, facilityId},
      {
        onSettled: answer =>
          hasSound && playSound(answer?.result ?? 'unanswered'),
      },
    );
  }

  return {
    judgement,
    /** Someone chosen from a list, whose face the guard checks before letting them in. */
    candidate,
    consider(face?: Face) {
      reset();
      setCandidate(face);
    },
    scan(token: string) {
      // A scan left unanswered may have been counted. Its id gets that answer back.
      const isRepeat =
        !verdict && latest && 'token' in latest && latest.token === token;
      send(isRepeat ? latest : {token, scanId: drawAttemptKey()});
    },
    letIn(subscriptionId: string, override = false) {
      send({subscriptionId, override, scanId: drawAttemptKey()});
    },
    retry: () => latest && send(latest),
  };
}
