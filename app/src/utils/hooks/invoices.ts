import {useQuery} from '@tanstack/react-query';
import {keys} from '../query/keys';
import {useServices} from './services';

export function useInvoices() {
  const {invoices} = useServices();
  return useQuery({queryKey: keys.invoices, queryFn: invoices.list});
}
