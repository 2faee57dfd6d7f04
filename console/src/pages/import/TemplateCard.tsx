import {importTables} from '@douz/domain/contracts/import-columns';
import {
  tablesOfKind,
  type ImportKind,
  type TemplateName,
} from '@douz/domain/contracts/imports';
import {DocumentDownload, DocumentText} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button/Button';
import {Card} from '../../components/Card/Card';
import {ActionMenu} from '../../components/Menu/ActionMenu';
import {useFormat} from '../../i18n/useFormat';
import {importPaths} from '../../routes/catalogue';
import {useDownload} from '../../utils/hooks/files';

export function TemplateCard({kind}: {kind: ImportKind}) {
  const {t} = useTranslation();
  const format = useFormat();
  const download = useDownload();
  const get = (name: TemplateName) =>
    download.mutate({
      path: importPaths.template(name),
      fileName: `douz-${name}`,
    });
  return (
    <Card title={t('import.template.title')}>
      <p className="font-normal text-ink-soft">
        {t(`import.template.${kind}`)}
      </p>
      <p className="flex-1 font-normal text-ink-soft">
        {t(`import.template.${kind}Again`)}
      </p>
      <div className="flex flex-wrap gap-2">
        <Button
          variant="secondary"
          glyph={DocumentDownload}
          isPending={download.isPending}
          onPress={() => get(`${kind}.xlsx`)}>
          {t('import.template.excel')}
        </Button>
        <ActionMenu
          label={t('import.template.csv')}
          text={t('import.template.csv')}
          glyph={DocumentText}
          actions={tablesOfKind[kind].map(table => ({
            label: format.name(importTables[table].titles),
            onAction: () => get(`${table}.csv`),
          }))}
        />
      </div>
    </Card>
  );
}
