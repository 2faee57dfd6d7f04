import {exportFormats, type TakingsView} from '@douz/domain/contracts/money';
import type {Period} from '@douz/domain/rules/calendar';
import {DocumentDownload} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {ActionMenu} from '../../../components/Menu/ActionMenu';
import {useFormat} from '../../../i18n/useFormat';
import {managementPaths, type ReportName} from '../../../routes/management';
import {useToday} from '../../../utils/hooks/clock';
import {useDownload} from '../../../utils/hooks/files';
import {useWorkplace} from '../../../utils/hooks/workplaces';

export interface Exported {
  title: string;
  report: ReportName;
  by?: TakingsView;
  period?: Period;
}

export function ExportMenu({title, report, by, period}: Exported) {
  const {t} = useTranslation();
  const {name} = useFormat();
  const today = useToday();
  const workplace = useWorkplace();
  const download = useDownload();
  const stem = [
    title,
    workplace && name(workplace.names),
    period?.startDate,
    period?.endDate ?? today,
  ]
    .filter(Boolean)
    .join(' ');
  const actions = exportFormats.map(format => ({
    label: t(`money.formats.${format}`),
    onAction: () =>
      download.mutate({
        path: managementPaths.reportExport(report),
        params: {...period, facilityId: workplace?.id, by, format},
        fileName: `${stem}.${format}`,
      }),
  }));
  return (
    <ActionMenu
      label={t('money.export', {title})}
      glyph={DocumentDownload}
      text={t('money.exportShort')}
      isPending={download.isPending}
      actions={actions}
    />
  );
}
