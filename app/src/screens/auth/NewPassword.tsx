import {passwordResetSchema} from '@douz/domain/contracts/auth';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CodeField} from '../../components/Field/CodeField';
import {PasswordField} from '../../components/Field/PasswordField';
import {ResendCode} from '../../components/Form/ResendCode';
import {SubmitButton} from '../../components/Form/SubmitButton';
import {useSubmission} from '../../components/Form/useSubmission';
import {useFormat} from '../../i18n/useFormat';
import {useKeepPending} from '../../navigation/codeScreens';
import type {ScreenProps} from '../../navigation/params';
import {forgetPendingCode} from '../../store/pendingCode';
import {useResetPassword} from '../../utils/hooks/auth';
import {rememberPassword} from '../../utils/lock/rememberPassword';
import {AuthFrame} from './AuthFrame';

const typedSchema = passwordResetSchema.omit({challengeId: true});

export function NewPassword({route, navigation}: ScreenProps<'NewPassword'>) {
  const pending = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const reset = useResetPassword();
  useKeepPending(pending);
  const form = useForm({
    resolver: zodResolver(typedSchema),
    defaultValues: {code: '', password: ''},
  });
  const submission = useSubmission(
    form,
    async typed => {
      await reset.mutateAsync({...typed, challengeId: pending.challengeId});
      forgetPendingCode();
      rememberPassword(typed.password);
    },
    {wrong_code: 'code'},
  );

  return (
    <AuthFrame
      heading={t('auth.reset.title')}
      lead={t('auth.code.sentIfKnown', {
        contact: format.contact(pending.contact),
      })}
      footer={
        <SubmitButton submission={submission} label={t('auth.reset.submit')} />
      }>
      <CodeField
        control={form.control}
        name="code"
        label={t('fields.code')}
        onComplete={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.newPassword')}
        isNew
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <ResendCode
        sent={pending}
        onResent={sent => {
          navigation.setParams(sent);
          form.resetField('code');
        }}
      />
    </AuthFrame>
  );
}
