import {activityHue} from '@douz/domain/look/activities/looks';
import {useNavigation} from '@react-navigation/native';
import ScanBarcode from 'iconsax-react-native/dist/esm/ScanBarcode';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {DashedRule} from '../../../components/cards/DashedRule';
import {HeroCard} from '../../../components/cards/HeroCard';
import {Icon} from '../../../components/Icon/Icon';
import type {AccessCard} from '../../../models/accessCards';
import {CardHolder} from './CardHolder';
import {Validity} from './Validity';

export function CardPreview({beneficiaryId, subscriptions}: AccessCard) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [nearest] = subscriptions;

  return (
    <Pressable
      role="button"
      accessibilityHint={t('subscription.showCard')}
      onPress={() => navigation.navigate('Card', {beneficiaryId})}
      className="active:opacity-70">
      <HeroCard hue={activityHue(nearest.activity.icon)}>
        <CardHolder
          subscription={nearest}
          end={
            <View className="h-10 w-10 items-center justify-center rounded-full bg-action">
              <Icon glyph={ScanBarcode} size={22} colour="on-action" />
            </View>
          }
        />
        <DashedRule />
        {subscriptions.map(each => (
          <Validity key={each.id} subscription={each} />
        ))}
      </HeroCard>
    </Pressable>
  );
}
