import {
  newBeneficiarySchema,
  type Beneficiary,
} from '@douz/domain/contracts/beneficiaries';
import {useRef} from 'react';
import * as z from 'zod';
import {isUnanswered} from '../../../services/http/ApiError';
import {
  useAddBeneficiary,
  useBeneficiaries,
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
  const {refetch} = useBeneficiaries();
  const add = useAddBeneficiary();
  const change = useChangeBeneficiary();
  const setPhoto = useSetPhoto();
  const removePhoto = useRemovePhoto();
  // If only the photo fails, the next try must not add the person again.
  const savedId = useRef(person?.id);

  /** The server may have added the person, and only its answer been lost. */
  async function addedUnawares(): Promise<string | undefined> {
    if (!add.isError || !isUnanswered(add.error)) {
      return undefined;
    }
    const {fullName, birthDate} = add.variables;
    const {data: family} = await refetch({throwOnError: true});
    return family?.find(
      each => each.fullName === fullName && each.birthDate === birthDate,
    )?.id;
  }

  return async ({photo, ...details}: Relative): Promise<void> => {
    savedId.current ??= await addedUnawares();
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
