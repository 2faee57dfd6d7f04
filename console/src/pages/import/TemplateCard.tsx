import {importTables} from '@douz/domain/contracts/import-columns';
import {
  tablesOfKind,
  type ImportKind,
  type TemplateName,
} from '@douz/domain/contracts/imports';
import {DocumentDownload} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button/Button';
import {Card} from '../../components/Card/Card';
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
      <div className="flex flex-wrap gap-x-4 gap-y-1">
        <Button
          variant="secondary"
          glyph={DocumentDownload}
          isPending={download.isPending}
          onPress={() => get(`${kind}.xlsx`)}>
          {t('import.template.excel')}
        </Button>
        <div className="-mx-2 flex flex-wrap">
          {tablesOfKind[kind].map(table => (
            <Button
              key={table}
              variant="text"
              onPress={() => get(`${table}.csv`)}>
              {t('import.template.csv', {
                table: format.name(importTables[table].titles),
              })}
            </Button>
          ))}
        </div>
      </div>
    </Card>
  );
}
