import {
  staffDetailsSchema,
  type StaffDetails,
  type StaffMember,
} from '@douz/domain/contracts/staff';
import {rolesManagedBy} from '@douz/domain/rules/staff';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ComboField} from '../../components/Field/ComboField';
import {EmailField} from '../../components/Field/EmailField';
import {SelectField} from '../../components/Field/SelectField';
import {TextField} from '../../components/Field/TextField';
import {FormDialog} from '../../components/Form/FormDialog';
import {useSchemaForm} from '../../components/Form/useSchemaForm';
import {Notice} from '../../components/Notice/Notice';
import {toast} from '../../components/Toast/toast';
import {languageOptions} from '../../i18n/languageOptions';
import {useFormat} from '../../i18n/useFormat';
import {useLanguage} from '../../i18n/useLanguage';
import {useMe} from '../../utils/hooks/session';
import {useSaveColleague} from '../../utils/hooks/team';
import {useWorkplace, useWorkplaceOptions} from '../../utils/hooks/workplaces';

interface Props {
  /** Left out to invite someone new. */
  person?: StaffMember;
  onClose: () => void;
}

export function ColleagueDialog({person, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const me = useMe();
  const language = useLanguage();
  const facilityId = useWorkplace()?.id ?? null;
  const facilities = useWorkplaceOptions();
  const save = useSaveColleague();
  const form = useSchemaForm(
    staffDetailsSchema,
    person ?? {fullName: '', email: '', role: 'cashier', facilityId, language},
  );
  const {control} = form;
  const role = useWatch({control, name: 'role'});
  const roles = rolesManagedBy(me.role).map(value => ({
    value,
    label: t(`roles.${value}`),
    detail: t(`staff.duties.${value}`),
  }));

  async function submit(details: StaffDetails) {
    await save.mutateAsync({id: person?.id, ...details});
    toast.success(
      person
        ? t('staff.saved')
        : t('staff.resend.done', {email: format.ltr(details.email)}),
    );
  }

  return (
    <FormDialog
      title={person ? t('staff.editTitle') : t('staff.invite')}
      submitLabel={person ? undefined : t('staff.sendInvitation')}
      form={form}
      onSubmit={submit}
      fieldByCode={{last_admin: 'role'}}
      onClose={onClose}>
      <TextField
        autoFocus
        control={control}
        name="fullName"
        label={t('fields.fullName')}
      />
      <EmailField
        control={control}
        name="email"
        isDisabled={person?.id === me.id}
      />
      <div className="grid gap-x-4 gap-y-1 sm:grid-cols-2">
        <SelectField
          control={control}
          name="role"
          label={t('staff.role')}
          options={roles}
        />
        <SelectField
          control={control}
          name="language"
          label={t('fields.language')}
          options={languageOptions}
        />
      </div>
      {me.role === 'admin' && role !== 'admin' && (
        <ComboField
          control={control}
          name="facilityId"
          label={t('fields.facility')}
          options={facilities}
        />
      )}
      <Notice>{t(person ? 'staff.editNote' : 'staff.inviteNote')}</Notice>
    </FormDialog>
  );
}
