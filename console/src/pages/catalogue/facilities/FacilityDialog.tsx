import {
  facilityDetailsSchema,
  type FacilityDetails,
} from '@douz/domain/contracts/catalogue-drafts';
import type {ManagedFacility} from '@douz/domain/contracts/managed-catalogue';
import type {Localized} from '@douz/domain/contracts/values';
import {readablePhone} from '@douz/domain/text/phone';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {NumberField} from '../../../components/Field/NumberField';
import {TextField} from '../../../components/Field/TextField';
import {FormDialog} from '../../../components/Form/FormDialog';
import {useSchemaForm} from '../../../components/Form/useSchemaForm';
import {cataloguePaths} from '../../../routes/catalogue';
import {chooseFacility} from '../../../store/preferences';
import {useSaveDraft} from '../../../utils/hooks/catalogue';
import {NameFields, typedNames} from '../parts/NameFields';

/** An address whose three boxes are empty is no address. */
const schema = facilityDetailsSchema.extend({
  address: z.preprocess(
    (typed: Localized) => (Object.values(typed).join('').trim() ? typed : null),
    facilityDetailsSchema.shape.address,
  ),
});

interface Props {
  facility?: ManagedFacility;
  onClose: () => void;
}

export function FacilityDialog({facility, onClose}: Props) {
  const {t} = useTranslation();
  const save = useSaveDraft<FacilityDetails>(
    cataloguePaths.facilities,
    facility?.id,
  );
  const form = useSchemaForm(schema, {
    names: typedNames(facility?.names),
    cityNames: typedNames(facility?.cityNames),
    address: typedNames(facility?.address),
    phone: facility?.phone ? readablePhone(facility.phone) : '',
    lat: facility?.lat,
    lng: facility?.lng,
  });
  const {control} = form;
  return (
    <FormDialog
      wide
      title={t(
        facility ? 'catalogue.facilities.edit' : 'catalogue.facilities.add',
      )}
      form={form}
      onSubmit={async details =>
        chooseFacility((await save.mutateAsync(details)).id)
      }
      onClose={onClose}>
      <NameFields
        autoFocus
        control={control}
        name="names"
        label={t('catalogue.name')}
      />
      <NameFields
        control={control}
        name="cityNames"
        label={t('catalogue.facilities.city')}
      />
      <NameFields
        isOptional
        control={control}
        name="address"
        label={t('catalogue.facilities.address')}
      />
      <div className="grid gap-x-3 gap-y-1 sm:grid-cols-3">
        <NumberField
          control={control}
          name="lat"
          inputMode="text"
          label={t('catalogue.facilities.lat')}
          hint={t('catalogue.facilities.latHint')}
        />
        <NumberField
          control={control}
          name="lng"
          inputMode="text"
          label={t('catalogue.facilities.lng')}
          hint={t('catalogue.facilities.lngHint')}
        />
        <TextField
          control={control}
          name="phone"
          type="tel"
          dir="ltr"
          label={t('fields.phone')}
          placeholder={t('catalogue.optional')}
        />
      </div>
    </FormDialog>
  );
}
