import type {ImportRun} from '@douz/domain/contracts/imports';
import {Clock} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card/Card';
import {EmptyState} from '../../components/State/EmptyState';
import {QueryView} from '../../components/State/QueryView';
import {Captioned} from '../../components/Table/Captioned';
import {DataTable, type TableColumn} from '../../components/Table/DataTable';
import {useFormat} from '../../i18n/useFormat';
import {useZone} from '../../utils/hooks/clock';
import {usePastImports} from '../../utils/hooks/imports';
import {ReferencesButton} from './ReferencesButton';

function useRunColumns(): TableColumn<ImportRun>[] {
  const {t} = useTranslation();
  const format = useFormat();
  const zone = useZone();
  const counts = (['added', 'changed'] as const).map(outcome => ({
    header: t(`import.history.${outcome}`),
    end: true,
    cell: ({report}: ImportRun) =>
      format.number(
        report?.tallies.reduce((sum, tally) => sum + tally[outcome], 0) ?? 0,
      ),
  }));
  return [
    {
      header: t('import.history.file'),
      cell: run => (
        <Captioned
          title={run.fileName}
          caption={t(`frame.sections.${run.kind}`)}
        />
      ),
    },
    {
      header: t('import.history.by'),
      cell: run => (
        <Captioned
          title={run.staffName}
          caption={format.instant(run.createdAt, zone)}
        />
      ),
    },
    ...counts,
    {
      header: t('common.actions'),
      bare: true,
      cell: run =>
        run.kind === 'members' && <ReferencesButton run={run} variant="text" />,
    },
  ];
}

export function PastImports() {
  const {t} = useTranslation();
  const query = usePastImports();
  const columns = useRunColumns();
  return (
    <QueryView query={query}>
      {runs => (
        <Card>
          {runs.length > 0 ? (
            <DataTable
              label={t('import.history.tab')}
              rows={runs}
              rowKey={({id}) => id}
              columns={columns}
            />
          ) : (
            <EmptyState
              glyph={Clock}
              title={t('import.history.empty.title')}
              message={t('import.history.empty.message')}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}
