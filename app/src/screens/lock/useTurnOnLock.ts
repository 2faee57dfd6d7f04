import {useTranslation} from 'react-i18next';
import {toast} from '../../components/Toast/toast';
import {useLockSettings} from '../../store/lock';
import {useBiometrics} from './useBiometrics';

/** Tries the sensor first, so that nobody turns on a lock that she cannot open. */
export function useTurnOnLock(): () => Promise<void> {
  const {t} = useTranslation();
  const {prompt} = useBiometrics();
  return async () => {
    const outcome = await prompt();
    if (outcome === 'confirmed') {
      useLockSettings.setState({isEnabled: true, wasOffered: true});
      toast.success(t('lock.turnedOn'));
    } else if (outcome !== 'cancelled') {
      toast.error(t(`lock.${outcome}`));
    }
  };
}
