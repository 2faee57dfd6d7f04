import {forgottenPasswordSchema} from '@douz/domain/contracts/staff';
import {useTranslation} from 'react-i18next';
import {ButtonLink} from '../../components/Button/ButtonLink';
import {EmailField} from '../../components/Field/EmailField';
import {Form} from '../../components/Form/Form';
import {SubmitButton} from '../../components/Form/SubmitButton';
import {useSchemaForm} from '../../components/Form/useSchemaForm';
import {Notice} from '../../components/Notice/Notice';
import {useAskForLink} from '../../utils/hooks/session';
import {Doorway} from './Doorway';

export function ForgottenPasswordPage() {
  const {t} = useTranslation();
  const ask = useAskForLink();
  const form = useSchemaForm(forgottenPasswordSchema, {email: ''});
  return (
    <Doorway
      title={t('auth.forgotten.title')}
      description={t('auth.forgotten.description')}>
      {ask.isSuccess ? (
        <Notice tone="success">
          {t('auth.forgotten.sent', ask.variables)}
        </Notice>
      ) : (
        <Form form={form} onSubmit={ask.mutateAsync}>
          <EmailField
            autoFocus
            control={form.control}
            name="email"
            autoComplete="username"
          />
          <SubmitButton className="min-h-12">
            {t('auth.forgotten.action')}
          </SubmitButton>
        </Form>
      )}
      <ButtonLink variant="text" href="/" className="-mt-3">
        {t('auth.backToSignIn')}
      </ButtonLink>
    </Doorway>
  );
}
