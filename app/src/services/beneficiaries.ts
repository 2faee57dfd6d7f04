import {parsed} from '@douz/domain/client/answers';
import {
  beneficiarySchema,
  type BeneficiaryChange,
  type NewBeneficiary,
  type PhotoUpload,
} from '@douz/domain/contracts/beneficiaries';
import type {AxiosInstance} from 'axios';
import {paths} from '../routes/paths';
import {downloadBase64} from './http/downloads';

const {all, one, photo} = paths.beneficiaries;

export const beneficiaryService = (http: AxiosInstance) => ({
  list: () => parsed(beneficiarySchema.array(), http.get(all)),
  add: (person: NewBeneficiary) =>
    parsed(beneficiarySchema, http.post(all, person)),
  change: ({id, ...change}: {id: string} & BeneficiaryChange) =>
    parsed(beneficiarySchema, http.patch(one(id), change)),
  async remove(id: string) {
    await http.delete(one(id));
  },
  setPhoto: ({id, ...upload}: {id: string} & PhotoUpload) =>
    parsed(beneficiarySchema, http.put(photo(id), upload)),
  removePhoto: (id: string) =>
    parsed(beneficiarySchema, http.delete(photo(id))),
  async photoDataUri(photoUrl: string) {
    // Asked of our own server, whatever host the address names.
    const path = photoUrl.slice(photoUrl.lastIndexOf(all));
    return `data:image/jpeg;base64,${await downloadBase64(http, path)}`;
  },
});
