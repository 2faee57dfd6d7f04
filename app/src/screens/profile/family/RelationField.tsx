import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../../components/Choice/Chips';
import {FieldFrame} from '../../../components/Field/FieldFrame';
import type {Relative} from './useSaveRelative';

const LIKELIEST_FIRST = ['child', 'spouse', 'other'] as const;

export function RelationField({control}: {control: Control<Relative>}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'relation'});
  const label = t('fields.relation');
  return (
    <FieldFrame label={label} error={fieldState.error}>
      <Chips
        label={label}
        options={LIKELIEST_FIRST.map(value => ({
          value,
          label: t(`fields.relations.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
