import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge/Badge';
import {Tick} from '../../../components/Icon/marks';
import {Section} from '../../../components/Screen/Section';
import {Surface} from '../../../components/Surface/Surface';
import {usePromotions} from '../../../utils/hooks/catalogue';
import {PromotionHeadline} from '../promotions/PromotionHeadline';

interface Props {
  facilityId: string;
  selectedId?: string;
  onSelect: (promotionId: string) => void;
}

export function FacilityPromotions({facilityId, selectedId, onSelect}: Props) {
  const {t} = useTranslation();
  const {data: running = []} = usePromotions();
  const promotions = running.filter(each =>
    each.facilityIds.includes(facilityId),
  );
  if (promotions.length === 0) {
    return null;
  }
  return (
    <Section title={t('promotions.title')}>
      {promotions.map(promotion => (
        <Surface
          key={promotion.id}
          rim={promotion.id === selectedId ? 'mauve' : 'rim'}
          onPress={
            promotions.length > 1 ? () => onSelect(promotion.id) : undefined
          }>
          <PromotionHeadline promotion={promotion}>
            {promotion.id === selectedId && (
              <Badge
                tone="lime"
                glyph={Tick}
                label={t('promotions.selected')}
              />
            )}
          </PromotionHeadline>
        </Surface>
      ))}
    </Section>
  );
}
