import {
  passwordChoiceSchema,
  type PasswordChoice,
} from '@douz/domain/contracts/staff';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocation, useNavigate} from 'react-router';
import {Person} from '../../components/Avatar/Person';
import {ButtonLink} from '../../components/Button/ButtonLink';
import {PasswordField} from '../../components/Field/PasswordField';
import {Form} from '../../components/Form/Form';
import {SubmitButton} from '../../components/Form/SubmitButton';
import {useSchemaForm} from '../../components/Form/useSchemaForm';
import {QueryView} from '../../components/State/QueryView';
import {hasCode} from '../../services/http/ApiError';
import {adoptLanguage} from '../../store/preferences';
import {useChoosePassword, useLinkHolder} from '../../utils/hooks/session';
import {Doorway} from './Doorway';
import {SavedUsername} from './SavedUsername';

const schema = passwordChoiceSchema.pick({password: true});

/** Where an invitation or a reset link leads. */
export function SetPasswordPage() {
  const {t} = useTranslation();
  const navigate = useNavigate();
  // After the `#`, the secret is in no request's address and so in no log.
  const secret = useLocation().hash.slice(1);
  const holder = useLinkHolder(secret);
  const choose = useChoosePassword();
  const form = useSchemaForm(schema, {password: ''});

  const language = holder.data?.language;
  useEffect(() => language && adoptLanguage(language), [language]);

  async function submit({password}: Pick<PasswordChoice, 'password'>) {
    await choose.mutateAsync({secret, password});
    await navigate('/', {replace: true});
  }

  if (hasCode(holder.error, 'link_expired', 'invalid_input')) {
    return (
      <Doorway
        title={t('auth.set.expired')}
        description={t('errors.link_expired')}>
        <ButtonLink href="/forgotten-password" className="min-h-12">
          {t('auth.set.askAgain')}
        </ButtonLink>
        <ButtonLink variant="text" href="/" className="-mt-3">
          {t('auth.backToSignIn')}
        </ButtonLink>
      </Doorway>
    );
  }
  return (
    <Doorway
      title={t('auth.set.title')}
      description={t('auth.set.description')}>
      <QueryView query={holder}>
        {({fullName, email}) => (
          <Form form={form} onSubmit={submit}>
            <div className="surface mb-5 flex items-center gap-3 p-3">
              <Person name={fullName} caption={email} />
            </div>
            <SavedUsername email={email} />
            <PasswordField
              autoFocus
              control={form.control}
              name="password"
              label={t('fields.newPassword')}
              hint={t('fields.newPasswordHint')}
              autoComplete="new-password"
            />
            <SubmitButton className="mt-2 min-h-12">
              {t('auth.set.action')}
            </SubmitButton>
          </Form>
        )}
      </QueryView>
    </Doorway>
  );
}
