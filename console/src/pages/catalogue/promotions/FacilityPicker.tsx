import {
  promotionDraftSchema,
  type PromotionDraft,
} from '@douz/domain/contracts/catalogue-drafts';
import {foldText, matcherFor} from '@douz/domain/text/search';
import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {Button} from '../../../components/Button/Button';
import {Checkbox} from '../../../components/Choice/Checkbox';
import {SearchBox} from '../../../components/Field/SearchBox';
import {Notice} from '../../../components/Notice/Notice';
import {useWorkplaceOptions} from '../../../utils/hooks/workplaces';
import {FormPart} from '../parts/FormPart';

type Values = z.input<typeof promotionDraftSchema>;

/** Ticks facilities one by one, or all that a search finds, such as a city's. */
export function FacilityPicker({
  control,
}: {
  control: Control<Values, unknown, PromotionDraft>;
}) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const {field, fieldState} = useController({control, name: 'facilityIds'});
  const matches = matcherFor(search);
  const options = useWorkplaceOptions().filter(({keywords = []}) =>
    matches(foldText(keywords.join(' '))),
  );
  const listedIds = options.map(option => option.value);
  const hasAll = listedIds.every(id => field.value.includes(id));

  function tick(ids: string[], isSelected: boolean) {
    const others = field.value.filter(id => !ids.includes(id));
    field.onChange(isSelected ? [...others, ...ids] : others);
  }

  return (
    <FormPart
      title={t('catalogue.promotions.where')}
      hint={t('catalogue.promotions.chosen', {total: field.value.length})}>
      {fieldState.invalid && (
        <Notice tone="danger" className="mb-3">
          {t('catalogue.promotions.chooseOne')}
        </Notice>
      )}
      <div className="mb-2 flex flex-wrap items-center gap-2">
        <SearchBox
          label={t('catalogue.facilities.search')}
          value={search}
          onChange={setSearch}
          className="flex-1 basis-56"
        />
        <Button
          variant="outline"
          isDisabled={options.length === 0}
          onPress={() => tick(listedIds, !hasAll)}>
          {t(
            hasAll
              ? 'catalogue.promotions.untickAll'
              : 'catalogue.promotions.tickAll',
          )}
        </Button>
      </div>
      <div className="grid h-56 content-start gap-x-4 gap-y-1 overflow-y-auto rounded-2xl border border-hairline px-4 py-2 sm:grid-cols-2">
        {options.length === 0 && (
          <p className="py-3 text-ink-soft">{t('common.noMatch')}</p>
        )}
        {options.map(({value, label, detail}) => (
          <Checkbox
            key={value}
            label={label}
            detail={detail}
            isSelected={field.value.includes(value)}
            onChange={isSelected => tick([value], isSelected)}
            className="h-max"
          />
        ))}
      </div>
    </FormPart>
  );
}
