import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/Field/DateField';
import {keyboards} from '../../../components/Field/keyboards';
import {TextField} from '../../../components/Field/TextField';
import {SubmitButton} from '../../../components/Form/SubmitButton';
import {useSubmission} from '../../../components/Form/useSubmission';
import {LeaveGuard} from '../../../components/Screen/LeaveGuard';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {toast} from '../../../components/Toast/toast';
import type {ScreenProps} from '../../../navigation/params';
import {useGoBack} from '../../../navigation/useGoBack';
import {useBeneficiaries} from '../../../utils/hooks/beneficiaries';
import {PhotoField} from './PhotoField';
import {RelationField} from './RelationField';
import {RemoveRelative} from './RemoveRelative';
import {relativeSchema, useSaveRelative} from './useSaveRelative';

/** Adds a beneficiary, from the family list or the wizard, or edits one. */
export function BeneficiaryEditor({route}: ScreenProps<'BeneficiaryForm'>) {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const {data: family} = useBeneficiaries();
  // Kept, so that the screen holds still as it leaves after a removal.
  const [person] = useState(() =>
    family?.find(({id}) => id === route.params?.beneficiaryId),
  );
  const save = useSaveRelative(person);
  const form = useForm({
    resolver: zodResolver(relativeSchema),
    defaultValues: {
      fullName: person?.fullName ?? '',
      birthDate: person?.birthDate ?? '',
      relation: person?.relation ?? 'child',
      photo: 'kept',
    },
  });
  const submission = useSubmission(form, async relative => {
    await save(relative);
    toast.success(t(person ? 'profile.saved' : 'profile.family.added'));
    goBack();
  });
  const isHolder = person?.relation === 'self';

  return (
    <ScrollScreen
      title={t(person ? 'profile.family.edit' : 'profile.family.new')}
      footer={
        <SubmitButton submission={submission} label={t('common.save')} />
      }>
      <PhotoField control={form.control} savedUrl={person?.photoUrl} />
      <TextField
        control={form.control}
        name="fullName"
        label={t('fields.fullName')}
        {...keyboards.name}
        autoComplete="off"
        returnKeyType="done"
      />
      {!isHolder && <RelationField control={form.control} />}
      <DateField
        control={form.control}
        name="birthDate"
        label={t('fields.birthDate')}
        hint={t('profile.family.ageSetsRate')}
        likelyAge={form.watch('relation') === 'child' ? 10 : 35}
      />
      {person && !isHolder && (
        <RemoveRelative person={person} onRemoved={() => form.reset()} />
      )}
      <LeaveGuard when={submission.hasUnsaved} />
    </ScrollScreen>
  );
}
