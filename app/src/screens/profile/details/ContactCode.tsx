import {channelOf} from '@douz/domain/rules/sign-in';
import {useTranslation} from 'react-i18next';
import {CodeField} from '../../../components/Field/CodeField';
import {ResendCode} from '../../../components/Form/ResendCode';
import {SubmitButton} from '../../../components/Form/SubmitButton';
import {useCodeForm} from '../../../components/Form/useCodeForm';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {useHardwareBack} from '../../../components/Screen/useHardwareBack';
import {Text} from '../../../components/Text/Text';
import {toast} from '../../../components/Toast/toast';
import {useFormat} from '../../../i18n/useFormat';
import type {SentCode} from '../../../store/pendingCode';
import {useGoBack} from '../../../navigation/useGoBack';
import {useVerifyContact} from '../../../utils/hooks/account';

interface Props {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onBack: () => void;
}

export function ContactCode({sent, onResent, onBack}: Props) {
  const channel = channelOf(sent.contact);
  const {t} = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const verify = useVerifyContact();
  useHardwareBack(true, onBack);
  const {form, submission} = useCodeForm(sent, async answer => {
    await verify.mutateAsync(answer);
    toast.success(t(`profile.contact.${channel}.done`));
    goBack();
  });

  return (
    <ScrollScreen
      title={t(`profile.contact.${channel}.title`)}
      onBack={onBack}
      footer={
        <SubmitButton submission={submission} label={t('auth.code.confirm')} />
      }>
      <Text colour="ink-soft">
        {t('auth.code.sent', {contact: format.contact(sent.contact)})}
      </Text>
      <CodeField
        control={form.control}
        name="code"
        label={t('fields.code')}
        onComplete={submission.submit}
      />
      <ResendCode
        sent={sent}
        onResent={again => {
          onResent(again);
          form.reset();
        }}
      />
    </ScrollScreen>
  );
}
