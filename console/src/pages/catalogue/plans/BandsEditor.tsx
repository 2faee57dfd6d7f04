import {MOST_BANDS} from '@douz/domain/contracts/catalogue-drafts';
import {bandFaults, gapsBetween} from '@douz/domain/rules/catalogue/offer';
import clsx from 'clsx';
import {AddCircle, Trash} from 'iconsax-reactjs';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {IconButton} from '../../../components/Button/IconButton';
import {AmountField} from '../../../components/Field/AmountField';
import {NumberField} from '../../../components/Field/NumberField';
import {Notice} from '../../../components/Notice/Notice';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {OLDEST_AGE} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import {FormPart} from '../parts/FormPart';
import type {PlanForm} from './usePlanForm';

export function BandsEditor({form: {control}}: {form: PlanForm}) {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useCatalogueWords();
  const {fields, append, remove} = useFieldArray({control, name: 'priceBands'});
  const bands = useWatch({control, name: 'priceBands'}).filter(
    ({minAge, maxAge}) =>
      Number.isInteger(minAge) && Number.isInteger(maxAge) && minAge <= maxAge,
  );
  const {errors} = useFormState({control, name: 'priceBands'});
  const overlaps = !errors.priceBands && bandFaults(bands).length > 0;
  const gaps = gapsBetween(bands);

  function addBand() {
    const minAge = Math.max(-1, ...bands.map(band => band.maxAge)) + 1;
    const older =
      minAge <= OLDEST_AGE
        ? {minAge, maxAge: OLDEST_AGE}
        : {minAge: NaN, maxAge: NaN};
    append({...(gaps[0] ?? older), price: NaN});
  }

  return (
    <FormPart
      title={t('catalogue.bands.title')}
      hint={t('catalogue.bands.hint')}>
      {fields.map(({id}, index) => {
        // On a wide screen, the first row's labels head the columns.
        const cell = {
          control,
          className: clsx(index > 0 && 'sm:[&>label]:sr-only'),
        };
        const age = {...cell, inputMode: 'numeric'} as const;
        return (
          <div
            key={id}
            role="group"
            aria-label={t('catalogue.bands.band', {place: index + 1})}
            className="grid grid-cols-2 items-start gap-x-3 sm:grid-cols-[1fr_1fr_1fr_auto] max-sm:mb-3 max-sm:border-b max-sm:border-hairline">
            <NumberField
              {...age}
              name={`priceBands.${index}.minAge`}
              label={t('catalogue.bands.minAge')}
            />
            <NumberField
              {...age}
              name={`priceBands.${index}.maxAge`}
              label={t('catalogue.bands.maxAge')}
            />
            <AmountField
              {...cell}
              name={`priceBands.${index}.price`}
              label={t('catalogue.bands.price')}
            />
            <IconButton
              glyph={Trash}
              label={t('catalogue.bands.remove')}
              isDisabled={fields.length === 1}
              onPress={() => remove(index)}
              className={clsx(
                'mt-[1.625rem] sm:-mx-1',
                index > 0 && 'sm:mt-0.5',
              )}
            />
          </div>
        );
      })}
      {overlaps && (
        <Notice tone="warning" className="mb-3">
          {t('errors.bands_overlap')}
        </Notice>
      )}
      {gaps.length > 0 && (
        <Notice tone="warning" className="mb-3">
          {t('catalogue.bands.gaps', {ages: format.list(gaps.map(words.ages))})}
        </Notice>
      )}
      <Button
        variant="outline"
        glyph={AddCircle}
        isDisabled={fields.length >= MOST_BANDS}
        onPress={addBand}
        className="self-start">
        {t('catalogue.bands.add')}
      </Button>
    </FormPart>
  );
}
