import {MOST_IMPORT_ROWS} from '@douz/domain/contracts/imports';
import {DocumentUpload} from 'iconsax-reactjs';
import {DropZone, isFileDropItem, Text} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card/Card';
import {IconDisc} from '../../components/Icon/IconDisc';
import {useFormat} from '../../i18n/useFormat';
import {FileButton} from './FileButton';
import {MEGABYTES} from './limits';

export function DropCard({onFile}: {onFile: (file: File) => void}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('import.drop.title')}>
      <DropZone
        onDrop={({items}) => items.find(isFileDropItem)?.getFile().then(onFile)}
        className="focus-ring relative flex flex-1 flex-col items-center justify-center gap-3 rounded-2xl border border-dashed border-outline p-5 text-center data-[drop-target]:border-violet data-[drop-target]:bg-violet-tint">
        <IconDisc glyph={DocumentUpload} tone="violet" size={56} />
        <div>
          <Text slot="label" className="block font-semibold">
            {t('import.drop.here')}
          </Text>
          <p className="text-small font-normal text-ink-soft">
            {t('import.drop.limits', {
              megabytes: MEGABYTES,
              rows: format.number(MOST_IMPORT_ROWS),
            })}
          </p>
        </div>
        <FileButton onFile={onFile}>{t('import.drop.choose')}</FileButton>
      </DropZone>
    </Card>
  );
}
