import {
  newBeneficiarySchema,
  type Beneficiary,
} from '@douz/domain/contracts/beneficiaries';
import {useRef} from 'react';
import * as z from 'zod';
import {
  useAddBeneficiary,
  useChangeBeneficiary,
  useRemovePhoto,
  useSetPhoto,
} from '../../../utils/hooks/beneficiaries';

export const relativeSchema = newBeneficiarySchema.extend({
  photo: z.union([z.enum(['kept', 'removed']), z.object({base64: z.string()})]),
});
export type Relative = z.infer<typeof relativeSchema>;

/** Saves the person, then the photo. */
export function useSaveRelative(person?: Beneficiary) {
  const add = useAddBeneficiary();
  const change = useChangeBeneficiary();
  const setPhoto = useSetPhoto();
  const removePhoto = useRemovePhoto();
  // If only the photo fails, the next try must not add the person again.
  const savedId = useRef(person?.id);

  return async ({photo, ...details}: Relative): Promise<void> => {
    const {id} = savedId.current
      ? await change.mutateAsync({id: savedId.current, ...details})
      : await add.mutateAsync(details);
    savedId.current = id;
    if (photo === 'removed') {
      await removePhoto.mutateAsync(id);
    } else if (photo !== 'kept') {
      await setPhoto.mutateAsync({id, ...photo});
    }
  };
}
