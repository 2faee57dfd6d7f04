import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LogoLockup} from '../../assets/Logo';
import {WelcomeArt} from '../../assets/WelcomeArt';
import {Button} from '../../components/Button/Button';
import {Notice} from '../../components/Notice/Notice';
import {ScrollScreen} from '../../components/Screen/ScrollScreen';
import {Text} from '../../components/Text/Text';
import {useResumeCode} from '../../navigation/codeScreens';
import type {ScreenProps} from '../../navigation/params';
import {useSession} from '../../store/session';
import {Dawn} from './Dawn';
import {LanguageSwitch} from './LanguageSwitch';

export function Welcome({navigation}: ScreenProps<'Welcome'>) {
  const {t} = useTranslation();
  const ended = useSession(session => session.ended);
  useResumeCode();

  return (
    <ScrollScreen
      backdrop={<Dawn />}
      header={
        <View className="px-5 py-3">
          <LanguageSwitch />
        </View>
      }
      footer={
        <>
          <Button
            label={t('auth.createAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            variant="secondary"
            label={t('auth.signIn.title')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }>
      {ended === 'expired' && (
        <Notice tone="warning" message={t('auth.welcome.expired')} />
      )}
      {ended === 'deleted' && (
        <Notice tone="success" message={t('auth.welcome.deleted')} />
      )}
      <View className="min-h-28 grow">
        <View className="absolute inset-0">
          <WelcomeArt />
        </View>
      </View>
      <View className="items-center gap-2">
        <LogoLockup height={40} />
        <Text role="heading" variant="figure" centred className="pt-2">
          {t('auth.welcome.title')}
        </Text>
        <Text colour="ink-soft" centred>
          {t('auth.welcome.lead')}
        </Text>
      </View>
    </ScrollScreen>
  );
}
