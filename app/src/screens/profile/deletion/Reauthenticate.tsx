import {reauthenticationSchema} from '@douz/domain/contracts/account';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PasswordField} from '../../../components/Field/PasswordField';
import {SubmitButton} from '../../../components/Form/SubmitButton';
import {useSubmission} from '../../../components/Form/useSubmission';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {useDeleteAccount} from '../../../utils/hooks/account';
import {ForgottenInSession} from '../../auth/ForgottenInSession';
import {Warning} from './Warning';

export function Reauthenticate({onBack}: {onBack: () => void}) {
  const {t} = useTranslation();
  const deletion = useDeleteAccount();
  const form = useForm({
    resolver: zodResolver(reauthenticationSchema),
    defaultValues: {password: ''},
  });
  const submission = useSubmission(form, deletion.mutateAsync, {
    wrong_password: 'password',
  });
  return (
    <ScrollScreen
      title={t('profile.deletion.title')}
      onBack={onBack}
      footer={
        <SubmitButton
          variant="danger"
          submission={submission}
          label={t('profile.deletion.confirm')}
        />
      }>
      <Warning
        title={t('profile.deletion.lastStep')}
        message={t('profile.deletion.proveIt')}
      />
      <PasswordField
        autoFocus
        control={form.control}
        name="password"
        label={t('fields.password')}
        returnKeyType="done"
      />
      <ForgottenInSession />
    </ScrollScreen>
  );
}
