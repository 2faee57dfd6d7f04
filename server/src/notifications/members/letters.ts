import type {Order} from '@douz/domain/contracts/orders';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import type {Language} from '@douz/domain/contracts/values';
import {writeDate, writeInstant} from '@douz/domain/format/dates';
import {inLanguage, leftToRight} from '@douz/domain/format/language';
import {writeAmount} from '@douz/domain/format/numbers';
import {sumOf, toDirhams} from '@douz/domain/rules/money';
import type {Zone} from '@douz/domain/rules/time';
import type {InvoiceRow} from '../../invoices/invoices.tables';
import type {payments} from '../../payments/payments.tables';
import type {Fact, Letter} from '../letter';
import {memberTexts} from './member.texts';

export function receiptLetter(
  {number, amount, content}: InvoiceRow,
  language: Language,
): Letter {
  const t = memberTexts(language);
  return {
    language,
    subject: t('receiptSubject', {number: leftToRight(number, language)}),
    paragraphs: [t('receipt')],
    facts: [
      [t('facility'), inLanguage(content.facilityNames, language)],
      [t('activity'), inLanguage(content.activityNames, language)],
      [t('plan'), inLanguage(content.planNames, language)],
      ...content.lines.map(({fullName, startDate, endDate}): Fact => [
        fullName,
        t('period', {
          start: writeDate(startDate, language),
          end: writeDate(endDate, language),
        }),
      ]),
      [t('amount'), writeAmount(toDirhams(amount), language)],
    ],
  };
}

export function refundLetter(
  payment: typeof payments.$inferSelect,
  zone: Zone,
  language: Language,
): Letter {
  const t = memberTexts(language);
  const amount = writeAmount(toDirhams(payment.amount), language);
  return {
    language,
    subject: t('refundSubject', {amount}),
    paragraphs: [t('refund')],
    facts: [
      [t('amount'), amount],
      [t('receivedOn'), writeInstant(payment.receivedAt, zone, language)],
      [t('transaction'), leftToRight(payment.externalId, language)],
    ],
    note: t('refundNote'),
  };
}

export function codeExpiringLetter(
  order: Order,
  zone: Zone,
  language: Language,
): Letter {
  const t = memberTexts(language);
  const deadline = writeInstant(
    Date.parse(order.expiresAt),
    zone,
    language,
    'withWeekday',
  );
  return {
    language,
    subject: t('codeSubject'),
    paragraphs: [t('code', {deadline})],
    code: order.paymentCode ?? undefined,
    facts: [
      [t('facility'), inLanguage(order.facility.names, language)],
      [t('activity'), inLanguage(order.activity.names, language)],
      [t('amount'), writeAmount(order.total, language)],
    ],
    note: t('codeNote'),
  };
}

function whoAndWhere(
  {beneficiaryName, activity, facility}: Subscription,
  language: Language,
): Fact {
  const names = [activity, facility].map(each =>
    inLanguage(each.names, language),
  );
  return [beneficiaryName, names.join(' · ')];
}

export type Ending = Subscription & {isOnSale: boolean};

export function endingLetter(
  ending: readonly Ending[],
  language: Language,
): Letter {
  const t = memberTexts(language);
  const offSale: Fact = [t('renewal'), t('offSale')];
  return {
    language,
    subject: t('endingSubject'),
    paragraphs: [t('ending')],
    facts: ending.flatMap((each): Fact[] => [
      whoAndWhere(each, language),
      [t('lastDay'), writeDate(each.endDate, language, 'long')],
      ...(each.isOnSale ? [] : [offSale]),
    ]),
  };
}

export function cancelledLetter(
  cancelled: readonly Subscription[],
  creditNotes: readonly InvoiceRow[],
  language: Language,
): Letter {
  const t = memberTexts(language);
  const credited = sumOf(creditNotes.map(note => note.amount));
  const amount = writeAmount(toDirhams(credited), language);
  return {
    language,
    subject: t('cancelledSubject'),
    paragraphs: [
      t('cancelled'),
      ...(credited > 0 ? [t('credited', {amount})] : []),
    ],
    facts: cancelled.flatMap((each): Fact[] => [
      whoAndWhere(each, language),
      [t('reference'), leftToRight(each.reference, language)],
    ]),
    note: t('cancelledNote'),
  };
}
