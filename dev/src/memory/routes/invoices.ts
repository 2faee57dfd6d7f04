import {plainPdf} from '../plain-pdf';
import {
  Attachment,
  forMember,
  type MemberCall,
  type RouteTable,
} from '../route';
import {invoiceView} from '../views';
import {byId, ownedBy} from '../world';

const invoicesOf = (call: MemberCall) =>
  ownedBy(call.account, call.records.invoices);

export const invoiceRoutes: RouteTable = {
  'GET /invoices': forMember(call =>
    invoicesOf(call)
      .map(invoice => invoiceView(call, invoice))
      .reverse(),
  ),

  'GET /invoices/:id/pdf': forMember(call => {
    const {kind, number, issuedAt, amount} = byId(invoicesOf(call), call.id);
    const pdf = plainPdf([
      `Douz ${kind} ${number}`,
      `Issued on ${issuedAt.slice(0, 10)}`,
      `Total: ${amount.toFixed(2)} MAD`,
      'The server prints the full document.',
    ]);
    return new Attachment('application/pdf', pdf);
  }),
};
