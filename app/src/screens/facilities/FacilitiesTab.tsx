import {useTranslation} from 'react-i18next';
import {Glow} from '../../components/Glow/Glow';
import {FacilityList} from './list/FacilityList';

export function FacilitiesTab() {
  const {t} = useTranslation();
  return (
    <FacilityList
      heading={t('facilities.title')}
      backdrop={<Glow hue="sky" />}
    />
  );
}
