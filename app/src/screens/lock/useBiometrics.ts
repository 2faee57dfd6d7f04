import {useQuery} from '@tanstack/react-query';
import FingerScan from 'iconsax-react-native/dist/esm/FingerScan';
import Scan from 'iconsax-react-native/dist/esm/Scan';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceProvider';
import {keys} from '../../utils/query/keys';

/** The phone's sensor. It is looked up again whenever the app comes to the front. */
export function useBiometrics() {
  const {t} = useTranslation();
  const {biometrics} = useDevice();
  const {data: kind} = useQuery({
    queryKey: keys.biometrics,
    queryFn: async () => (await biometrics.enrolled()) ?? null,
  });
  return {
    isEnrolled: Boolean(kind),
    kind: kind ?? 'biometrics',
    glyph: kind === 'faceId' ? Scan : FingerScan,
    prompt: () =>
      biometrics.prompt({title: t('lock.prompt'), cancel: t('common.cancel')}),
  };
}
