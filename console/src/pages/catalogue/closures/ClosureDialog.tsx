import {
  closureDraftSchema,
  type ClosureDraft,
} from '@douz/domain/contracts/catalogue-drafts';
import {Sms} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/Field/DateField';
import {FormDialog} from '../../../components/Form/FormDialog';
import {useSchemaForm} from '../../../components/Form/useSchemaForm';
import {Notice} from '../../../components/Notice/Notice';
import {toast} from '../../../components/Toast/toast';
import {useAddClosure} from '../../../utils/hooks/catalogue';
import {NameFields, typedNames} from '../parts/NameFields';

export function ClosureDialog({
  facilityId,
  onClose,
}: {
  facilityId: string;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const add = useAddClosure(facilityId);
  const form = useSchemaForm(closureDraftSchema, {
    startDate: '',
    endDate: '',
    reasons: typedNames(),
  });
  const {control} = form;

  async function submit(draft: ClosureDraft) {
    const {familiesTold} = await add.mutateAsync(draft);
    toast.success(t('catalogue.closures.added', {familiesTold}));
  }

  return (
    <FormDialog
      title={t('catalogue.closures.add')}
      submitLabel={t('catalogue.closures.confirm')}
      form={form}
      onSubmit={submit}
      onClose={onClose}>
      <div className="grid gap-x-3 gap-y-1 sm:grid-cols-2">
        <DateField
          autoFocus
          control={control}
          name="startDate"
          label={t('catalogue.closures.firstDay')}
        />
        <DateField
          control={control}
          name="endDate"
          label={t('catalogue.closures.lastDay')}
        />
      </div>
      <NameFields
        stacked
        control={control}
        name="reasons"
        label={t('catalogue.closures.reason')}
      />
      <Notice glyph={Sms}>{t('catalogue.closures.willTell')}</Notice>
    </FormDialog>
  );
}
