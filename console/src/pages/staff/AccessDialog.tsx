import type {StaffMember} from '@douz/domain/contracts/staff';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/Dialog/ConfirmDialog';
import {toast} from '../../components/Toast/toast';
import {useFormat} from '../../i18n/useFormat';
import type {AccessChange} from '../../routes/management';
import {useChangeAccess} from '../../utils/hooks/team';

interface Props {
  person: StaffMember;
  /** Sending an invitation again is a reset, in other words. */
  change: AccessChange | 'resend';
  onClose: () => void;
}

export function AccessDialog({person, change, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const access = useChangeAccess();
  const words = {name: person.fullName, email: format.ltr(person.email)};

  async function confirm() {
    await access.mutateAsync({
      id: person.id,
      change: change === 'resend' ? 'reset' : change,
    });
    toast.success(t(`staff.${change}.done`, words));
  }

  return (
    <ConfirmDialog
      title={t(`staff.${change}.title`, words)}
      message={t(`staff.${change}.message`, words)}
      confirmLabel={t(`staff.${change}.action`)}
      destructive={change === 'disable'}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
