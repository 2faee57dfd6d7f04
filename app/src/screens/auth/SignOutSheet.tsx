import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/Sheet/ConfirmSheet';
import {useSignOut} from '../../utils/hooks/auth';

interface Props {
  open: boolean;
  onClose: () => void;
  message: string;
}

export function SignOutSheet(sheet: Props) {
  const {t} = useTranslation();
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      {...sheet}
      title={t('profile.signOut.question')}
      confirmLabel={t('profile.signOut.label')}
      onConfirm={signOut}
    />
  );
}
