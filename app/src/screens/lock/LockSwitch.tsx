import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../components/Choice/SwitchRow';
import {useLockSettings} from '../../store/lock';
import {useBiometrics} from './useBiometrics';
import {useTurnOnLock} from './useTurnOnLock';

export function LockSwitch() {
  const {t} = useTranslation();
  const {isEnrolled, glyph} = useBiometrics();
  const isEnabled = useLockSettings(settings => settings.isEnabled);
  const turnOn = useTurnOnLock();
  // A lock that outlives the enrolment must still have its off switch.
  if (!isEnrolled && !isEnabled) {
    return null;
  }
  return (
    <SwitchRow
      glyph={glyph}
      label={t('lock.switch.label')}
      detail={t('lock.switch.detail')}
      value={isEnabled}
      onChange={on =>
        on ? turnOn() : useLockSettings.setState({isEnabled: false})
      }
    />
  );
}
