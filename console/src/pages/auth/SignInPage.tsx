import {staffCredentialsSchema} from '@douz/domain/contracts/staff';
import {useTranslation} from 'react-i18next';
import {ButtonLink} from '../../components/Button/ButtonLink';
import {EmailField} from '../../components/Field/EmailField';
import {PasswordField} from '../../components/Field/PasswordField';
import {Form} from '../../components/Form/Form';
import {SubmitButton} from '../../components/Form/SubmitButton';
import {useSchemaForm} from '../../components/Form/useSchemaForm';
import {Notice} from '../../components/Notice/Notice';
import {useSession} from '../../store/session';
import {useSignIn} from '../../utils/hooks/session';
import {Doorway} from './Doorway';

export function SignInPage() {
  const {t} = useTranslation();
  const hasExpired = useSession(state => state.ended === 'expired');
  const signIn = useSignIn();
  const form = useSchemaForm(staffCredentialsSchema, {email: '', password: ''});
  return (
    <Doorway
      title={t('auth.signIn.title')}
      description={t('auth.signIn.description')}>
      {hasExpired && signIn.isIdle && (
        <Notice tone="warning">{t('errors.unauthenticated')}</Notice>
      )}
      <Form form={form} onSubmit={signIn.mutateAsync}>
        <EmailField
          autoFocus
          control={form.control}
          name="email"
          autoComplete="username"
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('fields.password')}
          autoComplete="current-password"
        />
        <SubmitButton className="mb-2 min-h-12">
          {t('auth.signIn.action')}
        </SubmitButton>
        <ButtonLink variant="text" href="/forgotten-password">
          {t('auth.forgotten.title')}
        </ButtonLink>
      </Form>
    </Doorway>
  );
}
