import type {Promotion} from '@douz/domain/contracts/catalogue';
import Location from 'iconsax-react-native/dist/esm/Location';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chevron} from '../../../components/Icon/Chevron';
import {Icon} from '../../../components/Icon/Icon';
import {Rule} from '../../../components/Surface/Rule';
import {Surface} from '../../../components/Surface/Surface';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {useFacilities} from '../../../utils/hooks/catalogue';
import {PromotionHeadline} from './PromotionHeadline';

const MOST_NAMED = 2;

export function PromotionCard({
  promotion,
  onPress,
}: {
  promotion: Promotion;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {data: facilities = []} = useFacilities();
  const named = facilities
    .filter(({id}) => promotion.facilityIds.includes(id))
    .slice(0, MOST_NAMED)
    .map(({names}) => format.name(names));
  const count = promotion.facilityIds.length - named.length;
  const names = count > 0 ? format.list(named) : format.names(named);
  const eligible =
    count > 0 ? t('promotions.andOthers', {names, count}) : names;

  return (
    <Surface onPress={onPress}>
      <PromotionHeadline promotion={promotion} />
      <Rule />
      <View className="flex-row items-center gap-2">
        <Icon glyph={Location} size={18} colour="ink-hint" />
        <Text variant="small" colour="ink-soft" className="flex-1">
          {names ? eligible : t('facilities.count', {count})}
        </Text>
        <Chevron />
      </View>
    </Surface>
  );
}
