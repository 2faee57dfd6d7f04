import {
  MOST_IMPORT_ROWS,
  type ImportProblem,
  type ImportReport,
} from '@douz/domain/contracts/imports';
import {isCatalogueFailure} from '@douz/domain/failures/catalogue';
import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {DataTable, type TableColumn} from '../../components/Table/DataTable';
import {useFormat} from '../../i18n/useFormat';

const PARTS = ['row', 'sheet', 'column', 'value'] as const;

function columnFor(
  part: (typeof PARTS)[number],
  header: string,
): TableColumn<ImportProblem> {
  const look = clsx(
    part === 'row' && 'font-semibold',
    part === 'value' &&
      'rounded-lg bg-danger-tint box-decoration-clone px-2 py-0.5 text-danger-ink',
  );
  // On a phone, the first column has no header beside it.
  const prefix = part === 'row' && (
    <span className="me-1 sm:hidden">{header}</span>
  );
  return {
    header,
    cell: problem =>
      problem[part] && (
        <bdi className={look}>
          {prefix}
          {problem[part]}
        </bdi>
      ),
  };
}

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

  const places = PARTS.filter(part =>
    problems.some(problem => problem[part] !== undefined),
  ).map(part => columnFor(part, t(`import.${part}`)));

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
