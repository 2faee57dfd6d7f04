import {
  passwordChangeSchema,
  type PasswordChange,
} from '@douz/domain/contracts/account';
import {useTranslation} from 'react-i18next';
import {PasswordField} from '../../components/Field/PasswordField';
import {FormDialog} from '../../components/Form/FormDialog';
import {useSchemaForm} from '../../components/Form/useSchemaForm';
import {toast} from '../../components/Toast/toast';
import {useChangePassword, useMe} from '../../utils/hooks/session';
import {SavedUsername} from './SavedUsername';

export function ChangePasswordDialog({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {email} = useMe();
  const change = useChangePassword();
  const form = useSchemaForm(passwordChangeSchema, {
    currentPassword: '',
    password: '',
  });

  async function submit(passwords: PasswordChange) {
    await change.mutateAsync(passwords);
    toast.success(t('auth.change.done'));
  }

  return (
    <FormDialog
      title={t('auth.change.title')}
      form={form}
      onSubmit={submit}
      fieldByCode={{wrong_password: 'currentPassword'}}
      onClose={onClose}>
      <p className="mb-3 font-normal text-ink-soft">
        {t('auth.change.description')}
      </p>
      <SavedUsername email={email} />
      <PasswordField
        autoFocus
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.newPassword')}
        hint={t('fields.newPasswordHint')}
        autoComplete="new-password"
      />
    </FormDialog>
  );
}
