import {
  promotionDraftSchema,
  type PromotionDraft,
} from '@douz/domain/contracts/catalogue-drafts';
import type {ManagedPromotion} from '@douz/domain/contracts/managed-catalogue';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/Field/DateField';
import {NumberField} from '../../../components/Field/NumberField';
import {TextField} from '../../../components/Field/TextField';
import {FormDialog} from '../../../components/Form/FormDialog';
import {useSchemaForm} from '../../../components/Form/useSchemaForm';
import {cataloguePaths} from '../../../routes/catalogue';
import {useSaveDraft} from '../../../utils/hooks/catalogue';
import {useToday} from '../../../utils/hooks/clock';
import {useMe} from '../../../utils/hooks/session';
import {NameFields, typedNames} from '../parts/NameFields';
import {FacilityPicker} from './FacilityPicker';

interface Props {
  promotion?: ManagedPromotion;
  /** Where a new one applies to begin with. */
  facilityId?: string;
  onClose: () => void;
}

export function PromotionDialog({promotion, facilityId, onClose}: Props) {
  const {t} = useTranslation();
  const today = useToday();
  const {role} = useMe();
  const save = useSaveDraft<PromotionDraft>(
    cataloguePaths.promotions,
    promotion?.id,
  );
  const form = useSchemaForm(promotionDraftSchema, {
    titles: typedNames(promotion?.titles),
    percentOff: promotion?.percentOff,
    code: promotion?.code ?? '',
    facilityIds: promotion?.facilityIds ?? (facilityId ? [facilityId] : []),
    validFrom: promotion?.validFrom ?? today,
    validTo: promotion?.validTo ?? '',
  });
  const {control} = form;
  return (
    <FormDialog
      wide
      title={t(
        promotion ? 'catalogue.promotions.edit' : 'catalogue.promotions.add',
      )}
      form={form}
      onSubmit={save.mutateAsync}
      onClose={onClose}>
      <NameFields
        autoFocus
        control={control}
        name="titles"
        label={t('catalogue.promotions.title')}
      />
      <div className="grid gap-x-3 gap-y-1 sm:grid-cols-3">
        <NumberField
          control={control}
          name="percentOff"
          inputMode="numeric"
          unit="%"
          label={t('catalogue.promotions.percent')}
        />
        <DateField
          control={control}
          name="validFrom"
          label={t('fields.startDate')}
        />
        <DateField
          control={control}
          name="validTo"
          label={t('fields.endDate')}
        />
      </div>
      <TextField
        control={control}
        name="code"
        dir="ltr"
        label={t('catalogue.promotions.code')}
        hint={t('catalogue.promotions.codeHint')}
        placeholder={t('catalogue.optional')}
      />
      {role === 'admin' && <FacilityPicker control={control} />}
    </FormDialog>
  );
}
