import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {QueryView} from '../../../components/State/QueryView';
import {useAccount} from '../../../utils/hooks/account';
import {DetailsForm} from './DetailsForm';

export function Details() {
  const {t} = useTranslation();
  const account = useAccount();
  return account.data ? (
    <DetailsForm account={account.data} />
  ) : (
    <ScrollScreen title={t('profile.details.title')}>
      <QueryView query={account} />
    </ScrollScreen>
  );
}
