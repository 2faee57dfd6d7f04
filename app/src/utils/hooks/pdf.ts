import type {Invoice} from '@douz/domain/contracts/invoices';
import {useQuery} from '@tanstack/react-query';
import {useDevice} from '../../device/DeviceProvider';
import {useLanguage} from '../../i18n/useLanguage';
import {keys} from '../query/keys';
import {useServices} from './services';

/** A document never changes, so a copy on the phone is as good as a new one. */
export function useInvoicePdf({id, number}: Invoice) {
  const {invoices} = useServices();
  const {files} = useDevice();
  const {language} = useLanguage();
  const name = `${number}-${language}.pdf`;
  return useQuery({
    queryKey: keys.pdf(name),
    queryFn: async () =>
      (await files.find(name)) ?? invoices.downloadPdf(id, name),
  });
}
