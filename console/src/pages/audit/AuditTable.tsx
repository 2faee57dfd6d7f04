import type {AuditEntry} from '@douz/domain/contracts/audit';
import {useTranslation} from 'react-i18next';
import {Captioned} from '../../components/Table/Captioned';
import {DataTable, type TableColumn} from '../../components/Table/DataTable';
import {useFormat} from '../../i18n/useFormat';
import {useZone} from '../../utils/hooks/clock';
import {AuditSentence} from './AuditSentence';

export function AuditTable({entries}: {entries: readonly AuditEntry[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const zone = useZone();
  const columns: TableColumn<AuditEntry>[] = [
    {header: t('audit.what'), cell: entry => <AuditSentence entry={entry} />},
    {
      header: t('audit.who'),
      cell: ({author, facilityNames}) => (
        <Captioned
          title={author?.fullName ?? t('audit.serverCommand')}
          caption={facilityNames && format.name(facilityNames)}
        />
      ),
    },
    {
      header: t('audit.when'),
      end: true,
      cell: ({at}) => (
        <time dateTime={at} className="whitespace-nowrap text-ink-soft">
          {format.instant(at, zone)}
        </time>
      ),
    },
  ];
  return (
    <DataTable
      label={t('audit.title')}
      columns={columns}
      rows={entries}
      rowKey={({id}) => id}
      pageSize={entries.length}
    />
  );
}
