import {
  MOST_IMPORT_ROWS,
  type ImportProblem,
  type ImportReport,
} from '@douz/domain/contracts/imports';
import {isCatalogueFailure} from '@douz/domain/failures/catalogue';
import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {DataTable} from '../../components/Table/DataTable';
import {useFormat} from '../../i18n/useFormat';

export function ProblemTable({
  report: {problems, problemCount},
}: {
  report: ImportReport;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const rows = format.number(MOST_IMPORT_ROWS);

  // A broken catalogue rule reads as it does in the editors.
  const sentenceFor = ({code, figure}: ImportProblem) =>
    isCatalogueFailure(code)
      ? t(`errors.${code}`)
      : t(`import.problems.${code}`, {figure, rows});

  const places = (['row', 'sheet', 'column', 'value'] as const)
    .filter(part => problems.some(problem => problem[part] !== undefined))
    .map(part => ({
      header: t(`import.${part}`),
      cell: (problem: ImportProblem) => (
        <bdi
          className={clsx(
            part === 'row' && 'font-semibold',
            part === 'value' &&
              problem.value &&
              'rounded-lg bg-danger-tint box-decoration-clone px-2 py-0.5 text-danger-ink',
          )}>
          {problem[part]}
        </bdi>
      ),
    }));

  if (places.length === 0) {
    return <p>{problems.map(sentenceFor).join(' ')}</p>;
  }
  return (
    <>
      <DataTable
        label={t('import.problem')}
        rows={problems}
        rowKey={problem => problems.indexOf(problem) + 1}
        columns={[...places, {header: t('import.problem'), cell: sentenceFor}]}
      />
      {problemCount > problems.length && (
        <p className="font-normal text-ink-soft">
          {t('import.firstProblems', {shown: problems.length})}
        </p>
      )}
    </>
  );
}
