import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyArt} from '../../assets/empty/EmptyArt';
import {ConfirmSheet} from '../../components/Sheet/ConfirmSheet';
import {useLockSettings} from '../../store/lock';
import {useBiometrics} from './useBiometrics';
import {useTurnOnLock} from './useTurnOnLock';

/** Made once after signing in, on a phone with a face or a finger enrolled. */
export function LockOffer() {
  const {t} = useTranslation();
  const {isEnrolled, kind} = useBiometrics();
  const wasOffered = useLockSettings(settings => settings.wasOffered);
  const turnOn = useTurnOnLock();
  return (
    <ConfirmSheet
      open={isEnrolled && !wasOffered}
      onClose={() => useLockSettings.setState({wasOffered: true})}
      title={t('lock.offer.title')}
      message={t(`lock.offer.${kind}`)}
      confirmLabel={t('lock.offer.accept')}
      cancelLabel={t('lock.offer.decline')}
      onConfirm={turnOn}>
      <View className="items-center">
        <EmptyArt name="lock" width={180} />
      </View>
    </ConfirmSheet>
  );
}
