import {
  memberCorrectionSchema,
  type Member,
  type MemberCorrection,
} from '@douz/domain/contracts/members';
import {orNone} from '@douz/domain/contracts/or-none';
import {phoneSchema} from '@douz/domain/contracts/typed';
import {readablePhone} from '@douz/domain/text/phone';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/Field/DateField';
import {TextField} from '../../../components/Field/TextField';
import {FormDialog} from '../../../components/Form/FormDialog';
import {useSchemaForm} from '../../../components/Form/useSchemaForm';
import {Notice} from '../../../components/Notice/Notice';
import {toast} from '../../../components/Toast/toast';
import {useCorrectMember} from '../../../utils/hooks/members';

const formSchema = memberCorrectionSchema.extend({
  phone: orNone(phoneSchema),
});

export function CorrectionDialog({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const {id, fullName, birthDate, holder, onSite} = member;
  const form = useSchemaForm(formSchema, {
    fullName,
    birthDate,
    phone: readablePhone(onSite?.phone ?? ''),
  });
  const correct = useCorrectMember(id);

  async function save(correction: MemberCorrection) {
    await correct.mutateAsync(correction);
    toast.success(t('members.correction.saved'));
  }

  return (
    <FormDialog
      title={t('members.correction.title')}
      form={form}
      onSubmit={save}
      onClose={onClose}>
      <TextField
        autoFocus
        control={form.control}
        name="fullName"
        label={t('fields.fullName')}
      />
      <DateField
        control={form.control}
        name="birthDate"
        label={t('fields.birthDate')}
      />
      {onSite && (
        <TextField
          control={form.control}
          name="phone"
          type="tel"
          dir="ltr"
          label={t('counter.register.phone')}
        />
      )}
      {holder && <Notice>{t('members.correction.reachesApp')}</Notice>}
    </FormDialog>
  );
}
