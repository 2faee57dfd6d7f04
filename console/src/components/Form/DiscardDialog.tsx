import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {Dialog} from '../Dialog/Dialog';

interface Props {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({onDiscard, onKeep}: Props) {
  const {t} = useTranslation();
  const footer = (
    <>
      <Button autoFocus variant="secondary" onPress={() => onKeep()}>
        {t('common.discard.keep')}
      </Button>
      <Button variant="danger" onPress={() => onDiscard()}>
        {t('common.discard.confirm')}
      </Button>
    </>
  );
  return (
    <Dialog
      role="alertdialog"
      title={t('common.discard.title')}
      onClose={onKeep}
      footer={footer}>
      <p className="text-ink-soft">{t('common.discard.message')}</p>
    </Dialog>
  );
}
