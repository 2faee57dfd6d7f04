import {clsx} from 'clsx';
import type {PropsWithChildren, ReactNode} from 'react';
import {
  Dialog as AriaDialog,
  Heading,
  Modal,
  ModalOverlay,
} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../Button/IconButton';
import {Cross} from '../Icon/marks';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  wide?: boolean;
  footer?: ReactNode;
  role?: 'dialog' | 'alertdialog';
}

/** Open for as long as it is mounted. On a phone it is a sheet. */
export function Dialog({title, onClose, wide, footer, role, children}: Props) {
  const {t} = useTranslation();
  return (
    <ModalOverlay
      isOpen
      isDismissable
      onOpenChange={() => onClose()}
      className="fixed inset-x-0 top-0 z-40 flex h-[var(--visual-viewport-height)] items-end justify-center bg-scrim pt-6 motion-safe:animate-fade sm:items-center sm:p-6">
      <Modal
        className={clsx(
          'flex max-h-full w-full rounded-t-3xl border border-rim bg-sheet shadow-floating motion-safe:animate-rise sm:rounded-3xl',
          wide ? 'sm:max-w-3xl' : 'sm:max-w-lg',
        )}>
        <AriaDialog
          role={role}
          className="flex min-w-0 flex-1 flex-col pb-4 outline-none">
          <div className="flex items-center gap-4 px-5 pb-2 pt-4 sm:px-6">
            <Heading slot="title" className="min-w-0 flex-1 text-heading">
              {title}
            </Heading>
            <IconButton
              variant="filled"
              glyph={Cross}
              label={t('common.close')}
              onPress={() => onClose()}
            />
          </div>
          <div className="relative flex flex-col gap-4 overflow-y-auto px-5 py-2 sm:px-6">
            {children}
          </div>
          {footer && (
            <div className="flex flex-wrap justify-end gap-2 px-5 pb-1 pt-3 max-sm:*:grow sm:px-6">
              {footer}
            </div>
          )}
        </AriaDialog>
      </Modal>
    </ModalOverlay>
  );
}
