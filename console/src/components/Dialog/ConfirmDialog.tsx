import {useMutation} from '@tanstack/react-query';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {FailureNotice} from '../State/FailureNotice';
import {Dialog} from './Dialog';

interface Props extends PropsWithChildren {
  title: string;
  message: ReactNode;
  confirmLabel: string;
  destructive?: boolean;
  /** The dialog closes when this succeeds, and shows what it rejects with. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  destructive,
  onConfirm,
  onClose,
  children,
}: Props) {
  const {t} = useTranslation();
  const confirm = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
    meta: {changesNothing: true},
  });
  // Closed while it waits, it could not show a failure.
  const leave = () => confirm.isPending || onClose();
  const footer = (
    <>
      <Button autoFocus={destructive} variant="secondary" onPress={leave}>
        {t('common.cancel')}
      </Button>
      <Button
        autoFocus={!destructive}
        variant={destructive ? 'danger' : 'primary'}
        isPending={confirm.isPending}
        onPress={() => confirm.mutate()}>
        {confirmLabel}
      </Button>
    </>
  );
  return (
    <Dialog role="alertdialog" title={title} onClose={leave} footer={footer}>
      <p className="text-ink-soft">{message}</p>
      {children}
      <FailureNotice error={confirm.error} />
    </Dialog>
  );
}
