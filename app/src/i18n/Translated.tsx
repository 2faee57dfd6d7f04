import {preferredLanguage} from '@douz/domain/format/language';
import {useLayoutEffect, useState, type PropsWithChildren} from 'react';
import type {Language} from '@douz/domain/contracts/values';
import {useDevice} from '../device/DeviceProvider';
import {usePreferences} from '../store/preferences';
import {i18n} from './i18n';
import {LanguageContext} from './useLanguage';

/** Shows its children in the chosen language, else the phone's, else French. */
export function Translated({children}: PropsWithChildren) {
  const {locale} = useDevice();
  const chosen = usePreferences(state => state.language);
  const wanted = chosen ?? preferredLanguage(locale.preferred());
  const [applied, setApplied] = useState<Language>();

  useLayoutEffect(() => {
    // The texts are bundled, so the change is immediate.
    void i18n.changeLanguage(wanted);
    locale.apply(wanted);
    setApplied(wanted);
  }, [locale, wanted]);

  return (
    applied && <LanguageContext value={applied}>{children}</LanguageContext>
  );
}
