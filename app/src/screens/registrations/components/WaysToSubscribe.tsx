import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyArt, type EmptyArtName} from '../../../assets/empty/EmptyArt';
import {Button} from '../../../components/Button/Button';
import {EmptyState} from '../../../components/State/EmptyState';

interface Props {
  art: EmptyArtName;
  title: string;
  message: string;
}

/** The empty state of every screen that needs a subscription. */
export function WaysToSubscribe({art, ...words}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState art={<EmptyArt name={art} />} {...words}>
      <Button
        label={t('subscription.findFacility')}
        onPress={() => navigation.navigate('Tabs', {screen: 'Facilities'})}
      />
      <Button
        variant="secondary"
        label={t('link.title')}
        onPress={() => navigation.navigate('LinkRegistration')}
      />
    </EmptyState>
  );
}
