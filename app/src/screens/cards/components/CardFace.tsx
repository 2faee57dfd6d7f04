import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {activityHue} from '@douz/domain/look/activities/looks';
import {Logo} from '../../../assets/Logo';
import {DashedRule} from '../../../components/cards/DashedRule';
import {HeroCard} from '../../../components/cards/HeroCard';
import {CardHolder} from './CardHolder';
import {LiveCode} from './LiveCode';
import {SubscriptionSwitch} from './SubscriptionSwitch';
import {Validity} from './Validity';

interface Props {
  subscriptions: Subscription[];
  shown: Subscription;
  onSwitch: (subscriptionId: string) => void;
}

export function CardFace({subscriptions, shown, onSwitch}: Props) {
  return (
    <HeroCard hue={activityHue(shown.activity.icon)}>
      <CardHolder subscription={shown} end={<Logo size={32} />} />
      <LiveCode subscription={shown}>
        {subscriptions.length > 1 && (
          <SubscriptionSwitch
            subscriptions={subscriptions}
            value={shown.id}
            onChange={onSwitch}
          />
        )}
      </LiveCode>
      <DashedRule />
      <Validity subscription={shown} />
    </HeroCard>
  );
}
