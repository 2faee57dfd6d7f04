import {languages, type Localized} from '@douz/domain/contracts/values';
import clsx from 'clsx';
import type {FieldValues, Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from '../../../components/Field/field';
import {TextField} from '../../../components/Field/TextField';

/** A form's starting value: a box for each language. */
export function typedNames(names?: Localized | null): Required<Localized> {
  return {fr: '', ar: '', en: '', ...names};
}

interface Props<Values extends FieldValues, Output> extends Pick<
  FieldProps<Values, Output>,
  'control' | 'name' | 'label' | 'autoFocus'
> {
  /** One under the other, for a narrow dialog or long texts. */
  stacked?: boolean;
  /** Even French may be left empty. */
  isOptional?: boolean;
}

/** One text in French, Arabic and English. */
export function NameFields<Values extends FieldValues, Output>({
  control,
  name,
  label,
  autoFocus,
  stacked,
  isOptional,
}: Props<Values, Output>) {
  const {t} = useTranslation();
  return (
    <div className={clsx('grid gap-x-3 gap-y-1', !stacked && 'sm:grid-cols-3')}>
      {languages.map(language => (
        <TextField
          key={language}
          control={control}
          name={`${name}.${language}` as Path<Values>}
          label={t(`catalogue.inLanguage.${language}`, {label})}
          placeholder={
            language === 'fr' && !isOptional
              ? undefined
              : t('catalogue.optional')
          }
          autoFocus={autoFocus && language === 'fr'}
        />
      ))}
    </div>
  );
}
