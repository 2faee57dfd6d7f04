import {credentialsSchema} from '@douz/domain/contracts/auth';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button/Button';
import {keyboards} from '../../components/Field/keyboards';
import {PasswordField} from '../../components/Field/PasswordField';
import {TextField} from '../../components/Field/TextField';
import {SubmitButton} from '../../components/Form/SubmitButton';
import {useSubmission} from '../../components/Form/useSubmission';
import type {ScreenProps} from '../../navigation/params';
import {useSignIn} from '../../utils/hooks/auth';
import {rememberPassword} from '../../utils/lock/rememberPassword';
import {AuthFrame} from './AuthFrame';

export function SignIn({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: {identifier: '', password: ''},
  });
  const submission = useSubmission(form, async credentials => {
    await signIn.mutateAsync(credentials);
    rememberPassword(credentials.password);
  });
  const askForCode = (purpose: 'signIn' | 'reset') =>
    navigation.navigate('AskForCode', {
      purpose,
      identifier: form.getValues('identifier'),
    });

  return (
    <AuthFrame
      heading={t('auth.signIn.heading')}
      lead={t('auth.signIn.lead')}
      footer={
        <SubmitButton submission={submission} label={t('auth.signIn.title')} />
      }>
      <TextField
        control={form.control}
        name="identifier"
        label={t('fields.identifier')}
        {...keyboards.contact}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <View className="-mx-1 -mt-2 flex-row flex-wrap justify-between gap-x-2">
        <Button
          compact
          variant="text"
          label={t('auth.signIn.forgot')}
          onPress={() => askForCode('reset')}
        />
        <Button
          compact
          variant="text"
          label={t('auth.signIn.byCode')}
          onPress={() => askForCode('signIn')}
        />
      </View>
    </AuthFrame>
  );
}
