import type {FatouratiBill} from '@douz/domain/contracts/orders';
import {writeAmount} from '@douz/domain/format/numbers';
import {toDirhams} from '@douz/domain/rules/money';
import {toIso, type Instant} from '@douz/domain/rules/time';
import {html} from '../../markup/html';
import type {CardProcessor, Payable} from '../card-processor';
import type {Page} from '../pages/page';
import {pageTexts} from '../pages/texts';
import {MAD} from '../wire';
import {requestBill} from './fatourati-api';
import {signatureOf, type FatouratiSettings} from './signature';

const wireDate = (instant: Instant) => toIso(instant).slice(0, 19);

export class FatouratiProcessor implements CardProcessor {
  constructor(
    private readonly settings: FatouratiSettings,
    private readonly publicUrl: string,
  ) {}

  register({order, payer}: Payable): Promise<FatouratiBill> {
    const amount = toDirhams(order.total);
    const ours = `${this.publicUrl}/pay/fatourati`;
    const request = {
      orderId: order.id,
      orderDate: wireDate(order.createdAt),
      expiryDate: wireDate(order.expiresAt),
      totalAmount: amount,
      currency: MAD,
      cashierId: this.settings.cashierId,
      countryCode: 'MA',
      language: order.language,
      paymentMode: 'MULTI_CANAL',
      paymentType: 'TOTAL',
      autoConfirmPayment: false,
      isCancellable: true,
      generateQrCode: true,
      items: [
        {id: order.id, amount, description: 'Douz', due: true, selected: true},
      ],
      clientInfo: {
        name: payer.fullName,
        email: payer.email,
        phoneNumber: payer.phone,
      },
      orderLinks: {
        callbackURL: `${ours}/payment`,
        checkStatusURL: `${ours}/status`,
        cancelURL: `${ours}/cancellation`,
      },
    };
    const {orderId, cashierId, paymentMode, isCancellable, expiryDate} =
      request;
    const signed = [
      orderId,
      cashierId,
      paymentMode,
      String(isCancellable),
      expiryDate,
    ];
    return requestBill(
      this.settings,
      request,
      signatureOf(this.settings, order.total, signed),
    );
  }

  async page({order}: Payable): Promise<Page | undefined> {
    const {fatourati: bill, language, total} = order;
    if (!bill) {
      return undefined;
    }
    const t = pageTexts(language);
    const links = bill.sites.map(
      ({name, url}) => html`<a href="${url}">${name}</a>`,
    );
    return {
      language,
      title: t('billTitle', {amount: writeAmount(toDirhams(total), language)}),
      text: t('billText'),
      body: html`<strong dir="ltr">${bill.reference}</strong>${links}`,
    };
  }
}
