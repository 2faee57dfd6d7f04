import type {Closure} from '@douz/domain/contracts/catalogue';
import {periodCovers} from '@douz/domain/rules/calendar';
import {CalendarRemove, Unlock} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge/Badge';
import {ConfirmDialog} from '../../../components/Dialog/ConfirmDialog';
import {DialogButton} from '../../../components/Dialog/DialogButton';
import {IconDisc} from '../../../components/Icon/IconDisc';
import {toast} from '../../../components/Toast/toast';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import {useLiftClosure} from '../../../utils/hooks/catalogue';
import {useToday} from '../../../utils/hooks/clock';
import {Tile} from '../parts/Tile';

export function ClosureTile({
  facilityId,
  closure,
}: {
  facilityId: string;
  closure: Closure;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useCatalogueWords();
  const lift = useLiftClosure(facilityId);
  const isUnderWay = periodCovers(closure, useToday());

  async function confirm() {
    const {familiesTold} = await lift.mutateAsync(closure.id);
    toast.success(t('catalogue.closures.lifted', {familiesTold}));
  }

  return (
    <Tile
      title={words.days(closure.startDate, closure.endDate)}
      caption={format.name(closure.reasons)}
      picture={<IconDisc glyph={CalendarRemove} tone="warning" />}>
      <div className="mt-auto flex items-center justify-between gap-3">
        <Badge tone={isUnderWay ? 'warning' : 'sky'}>
          {t(isUnderWay ? 'catalogue.running' : 'catalogue.upcoming')}
        </Badge>
        <DialogButton
          variant="secondary"
          glyph={Unlock}
          label={t('catalogue.closures.lift')}>
          {close => (
            <ConfirmDialog
              title={t('catalogue.closures.liftTitle')}
              message={t('catalogue.closures.liftMessage')}
              confirmLabel={t('catalogue.closures.lift')}
              onConfirm={confirm}
              onClose={close}
            />
          )}
        </DialogButton>
      </div>
    </Tile>
  );
}
