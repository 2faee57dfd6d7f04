import type {Promotion} from '@douz/domain/contracts/catalogue';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyArt} from '../../../assets/empty/EmptyArt';
import {Sheet} from '../../../components/Sheet/Sheet';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import {usePromotions} from '../../../utils/hooks/catalogue';
import {PromotionCard} from './PromotionCard';

export function PromotionsSheet({
  open,
  onClose,
}: {
  open: boolean;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const promotions = usePromotions();

  function choose({id: promotionId, facilityIds}: Promotion) {
    const [facilityId, ...others] = facilityIds;
    onClose();
    if (facilityId && others.length === 0) {
      navigation.navigate('Facility', {facilityId, promotionId});
    } else {
      navigation.navigate('PromotionFacilities', {promotionId});
    }
  }

  return (
    <Sheet open={open} onClose={onClose} title={t('promotions.title')}>
      <QueryView query={promotions}>
        {running =>
          running.length === 0 ? (
            <EmptyState
              art={<EmptyArt name="promotions" />}
              title={t('promotions.none.title')}
              message={t('promotions.none.message')}
            />
          ) : (
            running.map(promotion => (
              <PromotionCard
                key={promotion.id}
                promotion={promotion}
                onPress={() => choose(promotion)}
              />
            ))
          )
        }
      </QueryView>
    </Sheet>
  );
}
