import {useTranslation} from 'react-i18next';
import {Logo} from '../../assets/Logo';

export function Splash() {
  const {t} = useTranslation();
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className="grid min-h-dvh place-items-center">
      <Logo className="h-12 motion-safe:animate-pulse" />
    </div>
  );
}
