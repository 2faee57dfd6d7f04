import type {Beneficiary} from '@douz/domain/contracts/beneficiaries';
import {isCurrent} from '@douz/domain/rules/subscriptions';
import {noop} from '@tanstack/react-query';
import Trash from 'iconsax-react-native/dist/esm/Trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {Notice} from '../../../components/Notice/Notice';
import {ConfirmSheet} from '../../../components/Sheet/ConfirmSheet';
import {FailureNotice} from '../../../components/State/FailureNotice';
import {toast} from '../../../components/Toast/toast';
import {useGoBack} from '../../../navigation/useGoBack';
import {useRemoveBeneficiary} from '../../../utils/hooks/beneficiaries';
import {useSubscriptions} from '../../../utils/hooks/subscriptions';

interface Props {
  person: Beneficiary;
  onRemoved: () => void;
}

export function RemoveRelative({person, onRemoved}: Props) {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const {data: subscriptions = []} = useSubscriptions();
  const removal = useRemoveBeneficiary();
  const [isAsking, setAsking] = useState(false);
  const isSubscribed = subscriptions.some(
    ({beneficiaryId, status}) =>
      beneficiaryId === person.id && isCurrent(status),
  );

  function leave() {
    setAsking(false);
    toast.success(t('profile.family.removed'));
    onRemoved();
    goBack();
  }

  if (isSubscribed) {
    return <Notice message={t('profile.family.subscribed')} />;
  }
  return (
    <>
      <Button
        compact
        variant="danger"
        className="mt-2 self-center"
        glyph={Trash}
        label={t('profile.family.remove.label')}
        onPress={() => {
          removal.reset();
          setAsking(true);
        }}
      />
      <ConfirmSheet
        destructive
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t('profile.family.remove.question', {name: person.fullName})}
        message={t('profile.family.remove.message')}
        confirmLabel={t('profile.family.remove.confirm')}
        onConfirm={() => removal.mutateAsync(person.id).then(leave, noop)}>
        <FailureNotice error={removal.error} />
      </ConfirmSheet>
    </>
  );
}
