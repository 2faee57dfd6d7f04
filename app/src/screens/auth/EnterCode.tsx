import {noop} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {CodeField} from '../../components/Field/CodeField';
import {ResendCode} from '../../components/Form/ResendCode';
import {SubmitButton} from '../../components/Form/SubmitButton';
import {useCodeForm} from '../../components/Form/useCodeForm';
import {useFormat} from '../../i18n/useFormat';
import {useKeepPending} from '../../navigation/codeScreens';
import type {ScreenProps} from '../../navigation/params';
import {forgetPendingCode, usePendingCode} from '../../store/pendingCode';
import {useCheckPassword} from '../../utils/hooks/account';
import {useVerifyCode} from '../../utils/hooks/auth';
import {rememberPassword} from '../../utils/lock/rememberPassword';
import {AuthFrame} from './AuthFrame';

export function EnterCode({route, navigation}: ScreenProps<'EnterCode'>) {
  const pending = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const verifyCode = useVerifyCode();
  const checkPassword = useCheckPassword();
  useKeepPending(pending);
  const {form, submission} = useCodeForm(pending, async answer => {
    const {password} = usePendingCode.getState();
    await verifyCode.mutateAsync(answer);
    forgetPendingCode();
    if (password) {
      // A sign-up with a known address opens that account, and keeps its password.
      checkPassword
        .mutateAsync({password})
        .then(() => rememberPassword(password), noop);
    }
  });

  return (
    <AuthFrame
      heading={t('auth.code.title')}
      lead={t(
        pending.purpose === 'signUp'
          ? 'auth.code.sent'
          : 'auth.code.sentIfKnown',
        {
          contact: format.contact(pending.contact),
        },
      )}
      footer={
        <SubmitButton submission={submission} label={t('auth.code.confirm')} />
      }>
      <CodeField
        control={form.control}
        name="code"
        label={t('fields.code')}
        onComplete={submission.submit}
      />
      <ResendCode
        sent={pending}
        onResent={sent => {
          navigation.setParams(sent);
          form.reset();
        }}
      />
    </AuthFrame>
  );
}
