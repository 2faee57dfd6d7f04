import {reauthenticationSchema} from '@douz/domain/contracts/account';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PasswordField} from '../../components/Field/PasswordField';
import {SubmitButton} from '../../components/Form/SubmitButton';
import {useSubmission} from '../../components/Form/useSubmission';
import {useDevice} from '../../device/DeviceProvider';
import {ApiError} from '../../services/http/ApiError';
import {useCheckPassword} from '../../utils/hooks/account';
import {useOnline} from '../../utils/hooks/connection';
import {rememberPassword} from '../../utils/lock/rememberPassword';
import {checkOnPhone} from '../../utils/lock/verifier';
import {ForgottenInSession} from '../auth/ForgottenInSession';
import {LockFrame} from './LockFrame';

interface Props {
  lead: string;
  onUnlock: () => void;
}

export function UnlockByPassword({lead, onUnlock}: Props) {
  const {t} = useTranslation();
  const device = useDevice();
  const isOnline = useOnline();
  const checkOnServer = useCheckPassword();
  const form = useForm({
    resolver: zodResolver(reauthenticationSchema),
    defaultValues: {password: ''},
  });

  async function check({password}: {password: string}) {
    const verdict = await checkOnPhone(device, password);
    if (verdict === 'right') {
      onUnlock();
    } else if (verdict === 'wrong') {
      throw new ApiError('wrong_password');
    } else if (isOnline) {
      await checkOnServer.mutateAsync({password});
      rememberPassword(password);
      onUnlock();
    } else {
      form.setError('root', {message: t('lock.password.needsNetwork')});
    }
  }
  const submission = useSubmission(form, check, {wrong_password: 'password'});

  return (
    <LockFrame
      lead={lead}
      footer={
        <SubmitButton submission={submission} label={t('lock.unlock')} />
      }>
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <ForgottenInSession />
    </LockFrame>
  );
}
