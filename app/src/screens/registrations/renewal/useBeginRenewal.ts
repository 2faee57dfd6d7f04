import type {Subscription} from '@douz/domain/contracts/subscriptions';
import type {Group} from '@douz/domain/lists/groups';
import {useNavigation} from '@react-navigation/native';
import {
  renewalCandidates,
  renewalIn,
  startsFor,
  type RenewalStart,
} from '../../../models/renewals';
import {useToday} from '../../../utils/hooks/clock';
import {useStartWizard} from '../../../utils/hooks/wizard';

/** Opens the wizard on the same plan, slots and people. */
export function useOpenWizard() {
  const {register, renew} = useStartWizard();
  return (start: RenewalStart, party: Group<Subscription>) => {
    const [{facility, planId, slotIds}] = party;
    const beneficiaryIds = party.map(each => each.beneficiaryId);
    return start === 'followOn'
      ? renew(party)
      : register({facilityId: facility.id, planId, slotIds, beneficiaryIds});
  };
}

/** Asks when and for whom only if there is something to choose. */
export function useBeginRenewal(family: Subscription[]) {
  const navigation = useNavigation();
  const openWizard = useOpenWizard();
  const today = useToday();

  return (subscription: Subscription) => {
    const isLate = startsFor(renewalIn(family, subscription, today)).includes(
      'today',
    );
    const isAlone =
      renewalCandidates(family, subscription, 'followOn', today).length === 1;
    return isAlone && !isLate
      ? openWizard('followOn', [subscription])
      : navigation.navigate('Renew', {subscriptionId: subscription.id});
  };
}
