import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {Text} from '../Text/Text';
import {Sheet} from './Sheet';
import type {SheetProps} from './SheetPanel';

interface Props extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  destructive?: boolean;
  busy?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  busy,
  children,
  ...sheet
}: Props) {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={sheet.onClose}
          />
        </>
      }>
      <Text colour="ink-soft">{message}</Text>
      {children}
    </Sheet>
  );
}
