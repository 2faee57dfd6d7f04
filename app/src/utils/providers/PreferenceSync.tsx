import {useEffect} from 'react';
import {useLanguage} from '../../i18n/useLanguage';
import {usePreferences} from '../../store/preferences';
import {useAccount, useChangeAccount} from '../hooks/account';
import {useOnline} from '../hooks/connection';

/** Tells the server the language for e-mails and PDFs, and the theme for a new phone. */
export function PreferenceSync() {
  const {language} = useLanguage();
  const theme = usePreferences(preferences => preferences.theme);
  const {data: account} = useAccount();
  const {mutate: change} = useChangeAccount();
  const isOnline = useOnline();

  useEffect(() => {
    if (account && !theme) {
      usePreferences.setState({theme: account.theme});
    }
  }, [account, theme]);

  const isBehind =
    account !== undefined &&
    (account.language !== language || account.theme !== theme);
  useEffect(() => {
    if (isOnline && isBehind && theme) {
      change({language, theme});
    }
  }, [isOnline, isBehind, language, theme, change]);

  return null;
}
