import {
  Dialog,
  DialogTrigger,
  Modal,
  ModalOverlay,
} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/Button/IconButton';
import {Bars, Cross} from '../../components/Icon/marks';
import {SideNavigation} from './SideNavigation';

/** The side navigation of a narrow screen, behind a button. */
export function SideSheet() {
  const {t} = useTranslation();
  return (
    <DialogTrigger>
      <IconButton
        variant="outline"
        glyph={Bars}
        label={t('frame.menu')}
        className="lg:hidden"
      />
      <ModalOverlay
        isDismissable
        className="fixed inset-0 z-40 bg-scrim motion-safe:animate-fade">
        <Modal className="h-full w-72 max-w-full rounded-e-3xl bg-sheet shadow-floating">
          <Dialog
            aria-label={t('frame.menu')}
            className="relative h-full overflow-y-auto outline-none">
            {({close}) => (
              <>
                <IconButton
                  slot="close"
                  variant="filled"
                  glyph={Cross}
                  label={t('common.close')}
                  className="absolute end-4 top-5"
                />
                <SideNavigation onNavigate={close} />
              </>
            )}
          </Dialog>
        </Modal>
      </ModalOverlay>
    </DialogTrigger>
  );
}
