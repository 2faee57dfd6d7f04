import {passwordChangeSchema} from '@douz/domain/contracts/account';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PasswordField} from '../../../components/Field/PasswordField';
import {SubmitButton} from '../../../components/Form/SubmitButton';
import {useSubmission} from '../../../components/Form/useSubmission';
import {LeaveGuard} from '../../../components/Screen/LeaveGuard';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {toast} from '../../../components/Toast/toast';
import {useGoBack} from '../../../navigation/useGoBack';
import {useChangePassword} from '../../../utils/hooks/account';
import {rememberPassword} from '../../../utils/lock/rememberPassword';
import {ForgottenInSession} from '../../auth/ForgottenInSession';

export function ChangePassword() {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: {currentPassword: '', password: ''},
  });
  const submission = useSubmission(
    form,
    async change => {
      await changePassword.mutateAsync(change);
      rememberPassword(change.password);
      toast.success(t('profile.password.done'));
      goBack();
    },
    {wrong_password: 'currentPassword'},
  );

  return (
    <ScrollScreen
      title={t('profile.password.title')}
      footer={
        <SubmitButton submission={submission} label={t('common.save')} />
      }>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.newPassword')}
        isNew
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <ForgottenInSession />
      <LeaveGuard when={submission.hasUnsaved} />
    </ScrollScreen>
  );
}
