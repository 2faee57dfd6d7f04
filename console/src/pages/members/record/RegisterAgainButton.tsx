import type {MemberRecord} from '@douz/domain/contracts/members';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {AddCircle} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {useGoToCounter} from '../../../navigation/handover';

interface Props {
  member: MemberRecord;
  /** An ended subscription to start again from today, on the same plan and slots. */
  like?: Subscription;
}

export function RegisterAgainButton({member, like}: Props) {
  const {t} = useTranslation();
  const goToCounter = useGoToCounter();
  const {id, onSite, fullName, birthDate, subscriptions} = member;
  const facility = (like ?? subscriptions[0])?.facility;
  const handover = {
    person: {id, fullName, birthDate, phone: onSite?.phone},
    choice: like && {planId: like.planId, slotIds: like.slotIds},
  };
  return (
    facility && (
      <Button
        variant={like ? 'primary' : 'outline'}
        glyph={AddCircle}
        onPress={() => goToCounter(facility.id, handover)}>
        {t(like ? 'counter.renew.startToday' : 'members.newRegistration')}
      </Button>
    )
  );
}
