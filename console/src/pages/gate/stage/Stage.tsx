import {CloudCross, Timer} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../../utils/hooks/errors';
import {useServerIsUp} from '../../../utils/hooks/gate';
import type {Checkpoint} from '../useCheckpoint';
import {Candidate} from './Candidate';
import {Signal} from './Signal';
import {SignalButton} from './SignalButton';
import {Verdict} from './Verdict';
import {Viewfinder} from './Viewfinder';
import {Waiting} from './Waiting';

/** One signal at a time, over the camera, which goes on reading beneath it. */
export function Stage({
  checkpoint,
  hasCamera,
}: {
  checkpoint: Checkpoint;
  hasCamera: boolean;
}) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const isServerUp = useServerIsUp();
  const {judgement, candidate} = checkpoint;
  return (
    <section
      aria-label={t('members.visits.result')}
      aria-live="assertive"
      className="grid flex-1 grid-cols-1 overflow-y-auto rounded-3xl shadow-soft [container-type:inline-size]">
      {hasCamera && <Viewfinder onScan={text => checkpoint.scan(text)} />}
      {judgement.isIdle && !candidate && (
        <Waiting isServerUp={isServerUp} hasCamera={hasCamera} />
      )}
      {candidate && (
        <Candidate
          key={candidate.subscriptionId}
          face={candidate}
          onLetIn={() => checkpoint.letIn(candidate.subscriptionId)}
          onCancel={() => checkpoint.consider()}
        />
      )}
      {judgement.isPending && (
        <Signal look="calm" glyph={Timer} title={t('gate.checking')} />
      )}
      {judgement.isError && (
        <Signal
          look="trouble"
          glyph={CloudCross}
          title={t('gate.unanswered')}
          message={errorText(judgement.error)}>
          <SignalButton onPress={checkpoint.retry}>
            {t('common.retry')}
          </SignalButton>
        </Signal>
      )}
      {judgement.isSuccess && (
        <Verdict
          key={judgement.variables.scanId}
          verdict={judgement.data}
          onOverride={id => checkpoint.letIn(id, true)}
        />
      )}
    </section>
  );
}
