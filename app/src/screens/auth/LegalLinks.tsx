import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button/Button';

export function LegalLinks() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      <Button
        compact
        variant="text"
        label={t('legal.terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
      <Button
        compact
        variant="text"
        label={t('legal.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}
