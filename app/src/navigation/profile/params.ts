import type {Channel} from '@douz/domain/contracts/network';
import type {PendingCode} from '../../store/pendingCode';

export type ProfileParams = {
  Details: undefined;
  Contact: {channel: Channel; identifier?: string};
  ContactCode: PendingCode;
  ChangePassword: undefined;
  Family: undefined;
  BeneficiaryForm: {beneficiaryId?: string} | undefined;
  DeleteAccount: undefined;
};
