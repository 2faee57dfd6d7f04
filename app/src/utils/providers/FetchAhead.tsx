import {useSignedIn} from '../../store/session';
import {useAccount} from '../hooks/account';
import {useFamilyPhotos} from '../hooks/beneficiaries';
import {useActivities, useFacilities} from '../hooks/catalogue';
import {useInvoices} from '../hooks/invoices';
import {useNetwork} from '../hooks/network';
import {usePassSync} from '../hooks/passes';
import {useSubscriptions} from '../hooks/subscriptions';

function FamilyData() {
  usePassSync();
  useSubscriptions();
  useAccount();
  useFamilyPhotos();
  useInvoices();
  useActivities();
  useFacilities();
  return null;
}

/** Keeps fresh what must be there offline, whether or not its screen was opened. */
export function FetchAhead() {
  useNetwork();
  return useSignedIn() ? <FamilyData /> : null;
}
