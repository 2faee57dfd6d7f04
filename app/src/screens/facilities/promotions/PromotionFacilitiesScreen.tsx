import {useTranslation} from 'react-i18next';
import {Glow} from '../../../components/Glow/Glow';
import {useFormat} from '../../../i18n/useFormat';
import type {ScreenProps} from '../../../navigation/params';
import {usePromotions} from '../../../utils/hooks/catalogue';
import {FacilityList} from '../list/FacilityList';

export function PromotionFacilitiesScreen({
  route,
}: ScreenProps<'PromotionFacilities'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {data: running} = usePromotions();
  const promotion = running?.find(({id}) => id === route.params.promotionId);
  return (
    <FacilityList
      title={promotion ? format.name(promotion.titles) : t('facilities.title')}
      backdrop={<Glow hue="mauve" />}
      promotion={promotion}
    />
  );
}
