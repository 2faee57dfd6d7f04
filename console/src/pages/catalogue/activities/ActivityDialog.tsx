import {activityIcons} from '@douz/domain/contracts/catalogue';
import {
  activityDraftSchema,
  type ActivityDraft,
} from '@douz/domain/contracts/catalogue-drafts';
import type {ManagedActivity} from '@douz/domain/contracts/managed-catalogue';
import {Radio, RadioGroup} from 'react-aria-components';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityPicture} from '../../../assets/ActivityPicture';
import {FieldLabel} from '../../../components/Field/FieldLabel';
import {FormDialog} from '../../../components/Form/FormDialog';
import {useSchemaForm} from '../../../components/Form/useSchemaForm';
import {cataloguePaths} from '../../../routes/catalogue';
import {useSaveDraft} from '../../../utils/hooks/catalogue';
import {NameFields, typedNames} from '../parts/NameFields';

interface Props {
  activity?: ManagedActivity;
  onClose: () => void;
}

export function ActivityDialog({activity, onClose}: Props) {
  const {t} = useTranslation();
  const save = useSaveDraft<ActivityDraft>(
    cataloguePaths.activities,
    activity?.id,
  );
  const form = useSchemaForm(activityDraftSchema, {
    names: typedNames(activity?.names),
    icon: activity?.icon ?? 'other',
  });
  const {field} = useController({control: form.control, name: 'icon'});
  return (
    <FormDialog
      wide
      title={t(
        activity ? 'catalogue.activities.edit' : 'catalogue.activities.add',
      )}
      form={form}
      onSubmit={save.mutateAsync}
      onClose={onClose}>
      <NameFields
        autoFocus
        control={form.control}
        name="names"
        label={t('catalogue.name')}
      />
      <RadioGroup
        orientation="horizontal"
        value={field.value}
        onChange={field.onChange}
        className="field">
        <FieldLabel label={t('catalogue.activities.picture')} />
        <div className="grid grid-cols-3 gap-2 sm:grid-cols-5">
          {activityIcons.map(icon => (
            <Radio
              key={icon}
              value={icon}
              className="pressable relative flex flex-col items-center gap-2 rounded-2xl border-2 border-transparent px-1 py-3 text-center text-small data-[selected]:border-lime-ink data-[selected]:bg-lime-tint">
              <ActivityPicture icon={icon} size={64} />
              {t(`catalogue.activities.pictures.${icon}`)}
            </Radio>
          ))}
        </div>
      </RadioGroup>
    </FormDialog>
  );
}
