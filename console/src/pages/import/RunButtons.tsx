import type {ImportStatus} from '@douz/domain/contracts/imports';
import {TickCircle} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button/Button';
import {FileButton} from './FileButton';

export interface RunActions {
  onFile: (file: File) => void;
  onApply: () => void;
  onRetry: () => void;
  onLeave: () => void;
}

/** The way out of an import that has ended, and its next step. */
export function RunButtons({
  status,
  onFile,
  onApply,
  onRetry,
  onLeave,
}: RunActions & {status: ImportStatus}) {
  const {t} = useTranslation();
  return (
    <>
      <Button variant="secondary" onPress={onLeave}>
        {t(status === 'applied' ? 'import.another' : 'common.cancel')}
      </Button>
      {status === 'rejected' && (
        <FileButton onFile={onFile}>{t('import.corrected')}</FileButton>
      )}
      {status === 'previewed' && (
        <Button glyph={TickCircle} onPress={onApply}>
          {t('import.apply')}
        </Button>
      )}
      {status === 'interrupted' && (
        <Button onPress={onRetry}>{t('common.retry')}</Button>
      )}
    </>
  );
}
