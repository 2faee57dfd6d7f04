import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {activityHue} from '@douz/domain/look/activities/looks';
import {hasCard} from '@douz/domain/rules/subscriptions';
import {useNavigation} from '@react-navigation/native';
import ScanBarcode from 'iconsax-react-native/dist/esm/ScanBarcode';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {HeroCard} from '../../../components/cards/HeroCard';
import {FactList} from '../../../components/cards/FactList';
import {ActivityLine} from '../../../components/cards/subscription/ActivityLine';
import {MemberStatus} from '../../../components/cards/subscription/MemberStatus';
import {Rule} from '../../../components/Surface/Rule';
import {useSubscriptionTexts} from '../../../i18n/useSubscriptionTexts';
import {useToday} from '../../../utils/hooks/clock';

export function RegistrationHero({subscription}: {subscription: Subscription}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const texts = useSubscriptionTexts();
  const today = useToday();
  const {id, beneficiaryId, activity, nextSession} = subscription;

  return (
    <HeroCard hue={activityHue(activity.icon)}>
      <ActivityLine purchased={subscription} />
      <Rule />
      <MemberStatus subscription={subscription} />
      {nextSession !== null && (
        <FactList
          facts={[
            {
              label: t('subscription.nextSession'),
              value: texts.session(nextSession),
            },
          ]}
        />
      )}
      {hasCard(subscription, today) && (
        <Button
          compact
          variant="outline"
          glyph={ScanBarcode}
          label={t('subscription.showCard')}
          onPress={() =>
            navigation.navigate('Card', {beneficiaryId, subscriptionId: id})
          }
        />
      )}
    </HeroCard>
  );
}
