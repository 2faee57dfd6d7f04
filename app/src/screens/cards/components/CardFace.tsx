import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {View} from 'react-native';
import {activityHue} from '../../../assets/activities/looks';
import {Logo} from '../../../assets/Logo';
import {DashedRule} from '../../../components/cards/DashedRule';
import {HeroCard} from '../../../components/cards/HeroCard';
import {MemberAvatar} from '../../../components/cards/subscription/MemberAvatar';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {LiveCode} from './LiveCode';
import {Validity} from './Validity';

export function CardFace({subscription}: {subscription: Subscription}) {
  const format = useFormat();
  return (
    <HeroCard hue={activityHue(subscription.activity.icon)}>
      <View className="flex-row items-center gap-3">
        <MemberAvatar subscription={subscription} size={56} />
        <View className="flex-1">
          <Text
            variant="section"
            aria-level={2}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}>
            {subscription.beneficiaryName}
          </Text>
          <Text variant="small" colour="ink-soft" maxFontSizeMultiplier={1.4}>
            {format.ltr(subscription.reference)}
          </Text>
        </View>
        <Logo size={32} />
      </View>
      <LiveCode subscription={subscription} />
      <DashedRule />
      <Validity subscription={subscription} />
    </HeroCard>
  );
}
