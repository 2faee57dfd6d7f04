import {parsed} from '@douz/domain/client/answers';
import {invoiceSchema} from '@douz/domain/contracts/invoices';
import type {AxiosInstance} from 'axios';
import {paths} from '../routes/paths';
import {downloadFile} from './http/downloads';

export const invoiceService = (http: AxiosInstance) => ({
  list: () => parsed(invoiceSchema.array(), http.get(paths.invoices.all)),
  downloadPdf: (id: string, fileName: string) =>
    downloadFile(http, paths.invoices.pdf(id), fileName),
});
