import type {ManagedFacility} from '@douz/domain/contracts/managed-catalogue';
import {Edit2} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {DialogButton} from '../../../components/Dialog/DialogButton';
import {useFormat} from '../../../i18n/useFormat';
import {cataloguePaths} from '../../../routes/catalogue';
import {UpkeepMenu} from '../parts/UpkeepMenu';
import {FacilityDialog} from './FacilityDialog';

export function FacilityActions({
  facility,
  isAdmin,
}: {
  facility: ManagedFacility;
  isAdmin: boolean;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      <DialogButton
        variant="outline"
        glyph={Edit2}
        label={t('catalogue.facilities.edit')}>
        {close => <FacilityDialog facility={facility} onClose={close} />}
      </DialogButton>
      {isAdmin && (
        <UpkeepMenu
          list={cataloguePaths.facilities}
          name={format.name(facility.names)}
          item={facility}
        />
      )}
    </>
  );
}
