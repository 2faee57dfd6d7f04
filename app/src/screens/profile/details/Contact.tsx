import {contactChangeSchema} from '@douz/domain/contracts/account';
import {emailSchema, phoneSchema} from '@douz/domain/contracts/typed';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {keyboards} from '../../../components/Field/keyboards';
import {PasswordField} from '../../../components/Field/PasswordField';
import {TextField} from '../../../components/Field/TextField';
import {SubmitButton} from '../../../components/Form/SubmitButton';
import {useSubmission} from '../../../components/Form/useSubmission';
import {LeaveGuard} from '../../../components/Screen/LeaveGuard';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {Text} from '../../../components/Text/Text';
import {useOpenCodeScreen} from '../../../navigation/codeScreens';
import type {ScreenProps} from '../../../navigation/params';
import {justSent} from '../../../store/pendingCode';
import {useChangeContact} from '../../../utils/hooks/account';

const CHANNELS = {
  email: {
    schema: contactChangeSchema.extend({identifier: emailSchema}),
    keyboard: keyboards.email,
  },
  sms: {
    schema: contactChangeSchema.extend({identifier: phoneSchema}),
    keyboard: keyboards.phone,
  },
};

/** A new e-mail address, or a phone number to confirm: the password, then a code. */
export function Contact({route}: ScreenProps<'Contact'>) {
  const {channel, identifier = ''} = route.params;
  const {schema, keyboard} = CHANNELS[channel];
  const {t} = useTranslation();
  const changeContact = useChangeContact();
  const openCodeScreen = useOpenCodeScreen();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {identifier, password: ''},
  });
  const submission = useSubmission(
    form,
    async change => {
      const challenge = await changeContact.mutateAsync(change);
      openCodeScreen({
        purpose: 'contact',
        ...justSent(challenge, change.identifier),
      });
    },
    {
      wrong_password: 'password',
      contact_taken: 'identifier',
      channel_unavailable: 'identifier',
    },
  );

  return (
    <ScrollScreen
      title={t(`profile.contact.${channel}.title`)}
      footer={
        <SubmitButton submission={submission} label={t('auth.ask.send')} />
      }>
      <Text colour="ink-soft">{t(`profile.contact.${channel}.lead`)}</Text>
      <TextField
        control={form.control}
        name="identifier"
        label={t(`profile.contact.${channel}.field`)}
        {...keyboard}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <LeaveGuard when={submission.hasUnsaved} />
    </ScrollScreen>
  );
}
