import type {ImportRun} from '@douz/domain/contracts/imports';
import {dateAt} from '@douz/domain/rules/time';
import {DocumentDownload} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button/Button';
import type {ButtonVariant} from '../../components/Button/looks';
import {importPaths} from '../../routes/catalogue';
import {useZone} from '../../utils/hooks/clock';
import {useDownload} from '../../utils/hooks/files';

export function ReferencesButton({
  run,
  variant,
}: {
  run: ImportRun;
  variant?: ButtonVariant;
}) {
  const {t} = useTranslation();
  const download = useDownload();
  const fileName = `douz-references-${dateAt(Date.parse(run.createdAt), useZone())}.csv`;
  return (
    <Button
      variant={variant}
      glyph={DocumentDownload}
      isPending={download.isPending}
      onPress={() =>
        download.mutate({path: importPaths.references(run.id), fileName})
      }>
      {t('import.references')}
    </Button>
  );
}
