import type {ImportReport} from '@douz/domain/contracts/imports';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice/Notice';
import {useFormat} from '../../i18n/useFormat';

/** What the file holds and the import does not read: a misspelt title would otherwise go unseen. */
export function LeftOut({report}: {report: ImportReport}) {
  const {t} = useTranslation();
  const {list} = useFormat();
  const sheets = list(report.ignoredSheets);
  const columns = list([
    ...new Set(report.previews.flatMap(preview => preview.ignoredColumns)),
  ]);
  if (!sheets && !columns) {
    return null;
  }
  return (
    <Notice tone="warning">
      {columns && <p>{t('import.ignoredColumns', {names: columns})}</p>}
      {sheets && <p>{t('import.ignoredSheets', {names: sheets})}</p>}
    </Notice>
  );
}
