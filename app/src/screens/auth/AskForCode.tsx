import {codeRequestSchema} from '@douz/domain/contracts/auth';
import {emailSchema} from '@douz/domain/contracts/typed';
import {channelOf} from '@douz/domain/rules/sign-in';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {keyboards} from '../../components/Field/keyboards';
import {TextField} from '../../components/Field/TextField';
import {SubmitButton} from '../../components/Form/SubmitButton';
import {useSubmission} from '../../components/Form/useSubmission';
import {useOpenCodeScreen} from '../../navigation/codeScreens';
import type {ScreenProps} from '../../navigation/params';
import {justSent} from '../../store/pendingCode';
import {useRequestCode} from '../../utils/hooks/auth';
import {useHasSms} from '../../utils/hooks/channels';
import {AuthFrame} from './AuthFrame';

const emailRequestSchema = codeRequestSchema.extend({identifier: emailSchema});

/** The first step of signing in with a code, and of resetting a password. */
export function AskForCode({route}: ScreenProps<'AskForCode'>) {
  const {purpose, identifier: typed} = route.params;
  const {t} = useTranslation();
  const hasSms = useHasSms();
  const requestCode = useRequestCode();
  const openCodeScreen = useOpenCodeScreen();
  const form = useForm({
    resolver: zodResolver(hasSms ? codeRequestSchema : emailRequestSchema),
    defaultValues: {
      identifier: hasSms || channelOf(typed) === 'email' ? typed : '',
    },
  });
  const submission = useSubmission(
    form,
    async request => {
      const challenge = await requestCode.mutateAsync(request);
      openCodeScreen({purpose, ...justSent(challenge, request.identifier)});
    },
    {channel_unavailable: 'identifier'},
  );

  return (
    <AuthFrame
      heading={t(`auth.ask.${purpose}.title`)}
      lead={t(`auth.ask.${purpose}.lead`)}
      footer={
        <SubmitButton submission={submission} label={t('auth.ask.send')} />
      }>
      <TextField
        control={form.control}
        name="identifier"
        label={t(hasSms ? 'fields.identifier' : 'fields.email')}
        hint={hasSms ? t('auth.ask.confirmedPhonesOnly') : undefined}
        {...keyboards.contact}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </AuthFrame>
  );
}
