import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useBeneficiaries} from '../../../utils/hooks/beneficiaries';
import {Avatar} from '../../Avatar/Avatar';

interface Props {
  subscription: Subscription;
  size: number;
}

/** The photo or initials of the person that a subscription is for. */
export function MemberAvatar({subscription, size}: Props) {
  const person = useBeneficiaries().data?.find(
    ({id}) => id === subscription.beneficiaryId,
  );
  return (
    <Avatar
      name={subscription.beneficiaryName}
      photoUrl={person?.photoUrl}
      size={size}
    />
  );
}
