import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard} from 'react-native';
import {useHardwareBack} from '../../components/Screen/useHardwareBack';
import {useLockSettings} from '../../store/lock';
import {UnlockByPassword} from './UnlockByPassword';
import {UnlockBySensor} from './UnlockBySensor';

const BIOMETRIC_TRIES = 3;

export function LockScreen({onUnlock}: {onUnlock: () => void}) {
  const {t} = useTranslation();
  const hasFailed = useLockSettings(
    settings => settings.biometricFailures >= BIOMETRIC_TRIES,
  );
  const [wantsPassword, setWantsPassword] = useState(false);

  // Neither the back button nor the keyboard may reach the hidden screens.
  useHardwareBack(true, () => BackHandler.exitApp());
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return hasFailed || wantsPassword ? (
    <UnlockByPassword
      lead={t(hasFailed ? 'lock.password.afterFailures' : 'lock.password.lead')}
      onUnlock={onUnlock}
    />
  ) : (
    <UnlockBySensor
      onUnlock={onUnlock}
      onGiveUp={() => setWantsPassword(true)}
    />
  );
}
