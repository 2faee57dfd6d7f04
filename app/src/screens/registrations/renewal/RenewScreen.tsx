import {renewalIn, startsFor} from '../../../models/renewals';
import type {ScreenProps} from '../../../navigation/params';
import {useToday} from '../../../utils/hooks/clock';
import {useSubscriptions} from '../../../utils/hooks/subscriptions';
import {RegistrationScreen} from '../RegistrationScreen';
import {RenewalChoices} from './RenewalChoices';

export function RenewScreen({route}: ScreenProps<'Renew'>) {
  const today = useToday();
  const {data: family = []} = useSubscriptions();
  const subscription = family.find(
    ({id}) => id === route.params.subscriptionId,
  );
  const renewal = subscription && renewalIn(family, subscription, today);

  // A link in an old e-mail can lead here. The registration says what to do instead.
  return renewal && startsFor(renewal).length > 0 ? (
    <RenewalChoices
      subscription={subscription}
      family={family}
      renewal={renewal}
    />
  ) : (
    <RegistrationScreen route={route} />
  );
}
