import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button/Button';
import {SignOutSheet} from './SignOutSheet';

/** The way out for a signed-in member who is asked for a password she forgot. */
export function ForgottenInSession() {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="text"
        label={t('auth.signIn.forgot')}
        onPress={() => setOpen(true)}
      />
      <SignOutSheet
        open={isOpen}
        onClose={() => setOpen(false)}
        message={t('lock.password.forgotten')}
      />
    </>
  );
}
