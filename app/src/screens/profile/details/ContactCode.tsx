import {channelOf} from '@douz/domain/rules/sign-in';
import {useTranslation} from 'react-i18next';
import {CodeField} from '../../../components/Field/CodeField';
import {ResendCode} from '../../../components/Form/ResendCode';
import {SubmitButton} from '../../../components/Form/SubmitButton';
import {useCodeForm} from '../../../components/Form/useCodeForm';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {Text} from '../../../components/Text/Text';
import {toast} from '../../../components/Toast/toast';
import {useFormat} from '../../../i18n/useFormat';
import {useKeepPending} from '../../../navigation/codeScreens';
import type {ScreenProps} from '../../../navigation/params';
import {useVerifyContact} from '../../../utils/hooks/account';

export function ContactCode({route, navigation}: ScreenProps<'ContactCode'>) {
  const sent = route.params;
  const channel = channelOf(sent.contact);
  const {t} = useTranslation();
  const format = useFormat();
  const verify = useVerifyContact();
  useKeepPending(sent);
  const {form, submission} = useCodeForm(sent, async answer => {
    await verify.mutateAsync(answer);
    toast.success(t(`profile.contact.${channel}.done`));
    if (navigation.isFocused()) {
      navigation.popTo('Details');
    }
  });

  return (
    <ScrollScreen
      title={t(`profile.contact.${channel}.title`)}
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
          navigation.setParams(again);
          form.reset();
        }}
      />
    </ScrollScreen>
  );
}
