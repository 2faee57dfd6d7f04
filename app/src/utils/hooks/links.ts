import {useTranslation} from 'react-i18next';
import {toast} from '../../components/Toast/toast';
import {useDevice} from '../../device/DeviceProvider';

/** Opens an address in another app, and says so if none takes it. */
export function useOpenLink(): (url: string) => Promise<void> {
  const {t} = useTranslation();
  const {links} = useDevice();
  return async url => {
    if (!(await links.open(url))) {
      toast.error(t('errors.noApp'));
    }
  };
}
