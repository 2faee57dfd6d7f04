import type {Channel} from '@douz/domain/contracts/network';

export type ProfileParams = {
  Details: undefined;
  Contact: {channel: Channel; identifier?: string};
  ChangePassword: undefined;
  Family: undefined;
  BeneficiaryForm: {beneficiaryId?: string} | undefined;
  DeleteAccount: undefined;
};
