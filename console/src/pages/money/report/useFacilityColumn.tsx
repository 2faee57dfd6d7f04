import type {Localized} from '@douz/domain/contracts/values';
import {useTranslation} from 'react-i18next';
import {Captioned} from '../../../components/Table/Captioned';
import type {TableColumn} from '../../../components/Table/DataTable';
import {useFormat} from '../../../i18n/useFormat';

export function useFacilityColumn(): TableColumn<{
  facilityNames: Localized;
  cityNames: Localized;
}> {
  const {t} = useTranslation();
  const {name} = useFormat();
  return {
    header: t('fields.facility'),
    cell: row => (
      <Captioned
        title={name(row.facilityNames)}
        caption={name(row.cityNames)}
      />
    ),
  };
}
