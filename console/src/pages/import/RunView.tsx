import type {ImportRun} from '@douz/domain/contracts/imports';
import {useTranslation} from 'react-i18next';
import {ButtonLink} from '../../components/Button/ButtonLink';
import {Notice} from '../../components/Notice/Notice';
import {FailureNotice} from '../../components/State/FailureNotice';
import {useFormat} from '../../i18n/useFormat';
import {useImportRun} from '../../utils/hooks/imports';
import {FileCard} from './FileCard';
import {LeftOut} from './LeftOut';
import {PreviewCard} from './PreviewCard';
import {ProblemTable} from './ProblemTable';
import {ReferencesButton} from './ReferencesButton';
import {RunButtons, type RunActions} from './RunButtons';
import {RunProgress} from './RunProgress';
import {Tallies} from './Tallies';

const TONES = {
  previewed: 'sky',
  applied: 'success',
  rejected: 'danger',
  interrupted: 'danger',
} as const;

export function RunView({
  started,
  ...actions
}: RunActions & {started: ImportRun}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {data: run, error} = useImportRun(started);
  const {status, kind, report} = run;

  if (status === 'running') {
    return (
      <FileCard name={run.fileName}>
        <RunProgress
          label={t(`import.progress.${run.mode}`)}
          percent={run.percent}
        />
        <FailureNotice error={error} />
      </FileCard>
    );
  }
  const count = report?.problemCount ?? 0;
  const sequel =
    kind === 'members' ? (
      <ReferencesButton run={run} />
    ) : (
      <ButtonLink href="/catalogue/network">
        {t('import.seeCatalogue')}
      </ButtonLink>
    );
  return (
    <>
      <FileCard
        name={run.fileName}
        actions={
          <>
            <RunButtons status={status} {...actions} />
            {status === 'applied' && sequel}
          </>
        }>
        <Notice
          tone={TONES[status]}
          title={t(`import.outcomes.${status}.title`, {
            count,
            total: format.number(count),
          })}>
          {status === 'applied'
            ? t(`import.outcomes.applied.${kind}`)
            : t(`import.outcomes.${status}.message`)}
        </Notice>
        {report && status !== 'applied' && <LeftOut report={report} />}
        {report && count > 0 && <ProblemTable report={report} />}
      </FileCard>
      {report && count === 0 && (
        <>
          <Tallies tallies={report.tallies} />
          {report.previews.map((preview, index) => (
            <PreviewCard key={index} preview={preview} />
          ))}
        </>
      )}
    </>
  );
}
