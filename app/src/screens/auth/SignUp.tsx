import {newAccountSchema} from '@douz/domain/contracts/auth';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DateField} from '../../components/Field/DateField';
import {keyboards} from '../../components/Field/keyboards';
import {PasswordField} from '../../components/Field/PasswordField';
import {TextField} from '../../components/Field/TextField';
import {SubmitButton} from '../../components/Form/SubmitButton';
import {useSubmission} from '../../components/Form/useSubmission';
import {LeaveGuard} from '../../components/Screen/LeaveGuard';
import {Text} from '../../components/Text/Text';
import {useLanguage} from '../../i18n/useLanguage';
import {useOpenCodeScreen} from '../../navigation/codeScreens';
import {justSent, usePendingCode} from '../../store/pendingCode';
import {useSignUp} from '../../utils/hooks/auth';
import {AuthFrame} from './AuthFrame';
import {LegalLinks} from './LegalLinks';

export function SignUp() {
  const {t} = useTranslation();
  const {language} = useLanguage();
  const signUp = useSignUp();
  const openCodeScreen = useOpenCodeScreen();
  const form = useForm({
    resolver: zodResolver(newAccountSchema),
    defaultValues: {
      fullName: '',
      birthDate: '',
      email: '',
      phone: '',
      password: '',
    },
  });
  const {control, setFocus} = form;
  const submission = useSubmission(form, async account => {
    const challenge = await signUp.mutateAsync({...account, language});
    usePendingCode.setState({password: account.password});
    openCodeScreen({purpose: 'signUp', ...justSent(challenge, account.email)});
  });

  return (
    <AuthFrame
      dense
      heading={t('auth.signUp.title')}
      lead={t('auth.signUp.lead')}
      footer={
        <SubmitButton submission={submission} label={t('common.continue')} />
      }>
      <TextField
        control={control}
        name="fullName"
        label={t('fields.fullName')}
        {...keyboards.name}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        label={t('fields.email')}
        {...keyboards.email}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        {...keyboards.phone}
        returnKeyType="done"
      />
      <DateField
        control={control}
        name="birthDate"
        label={t('fields.birthDate')}
        hint={t('auth.signUp.adultsOnly')}
        likelyAge={35}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('fields.password')}
        isNew
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <View className="pt-2">
        <Text variant="small" colour="ink-soft" centred>
          {t('auth.signUp.consent')}
        </Text>
        <LegalLinks />
      </View>
      <LeaveGuard when={form.formState.isDirty} />
    </AuthFrame>
  );
}
