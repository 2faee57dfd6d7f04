import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyArt} from '../../../assets/empty/EmptyArt';
import {Button} from '../../../components/Button/Button';
import {EmptyState} from '../../../components/State/EmptyState';

export function OrderInTheWay({orderId}: {orderId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      art={<EmptyArt name="invoices" />}
      title={t('profile.deletion.blocked.title')}
      message={t('profile.deletion.blocked.message')}>
      <Button
        label={t('profile.deletion.blocked.open')}
        onPress={() => navigation.navigate('Order', {orderId})}
      />
    </EmptyState>
  );
}
