import {writeDate} from '@douz/domain/format/dates';
import {inLanguage} from '@douz/domain/format/language';
import {writeAmount} from '@douz/domain/format/numbers';
import {
  splitVat,
  sumOf,
  toDirhams,
  type Centimes,
} from '@douz/domain/rules/money';
import {StyleSheet, View} from '@react-pdf/renderer';
import {colours, Fact, Row, Words} from './parts';
import type {PrintJob} from './pdf-printer';
import {documentTexts} from './texts';

const styles = StyleSheet.create({
  head: {backgroundColor: colours.page, borderRadius: 8, padding: '6 12'},
  line: {borderBottom: `0.75 solid ${colours.hairline}`, padding: '8 12'},
  person: {flex: 4},
  service: {flex: 5},
  amount: {flex: 2.5},
  foot: {padding: '16 12', columnGap: 40},
  half: {flex: 1, gap: 3},
});

/** The lines, how they were paid, and the totals with VAT apart. */
export function Charges({invoice, language}: PrintJob) {
  const {
    lines,
    promotion,
    vatPercent,
    processorRef,
    invoiceNumber,
    activityNames,
    planNames,
  } = invoice.content;
  const t = documentTexts(language);
  const money = (amount: Centimes) =>
    writeAmount(toDirhams(amount), language, 2);
  const day = (date: string) => writeDate(date, language, 'long');
  const service = [activityNames, planNames]
    .map(names => inLanguage(names, language))
    .join(' · ');
  const {net, vat} = splitVat(invoice.amount, vatPercent);
  const discount = sumOf(lines.map(line => line.listPrice - line.price));

  return (
    <View>
      <Row style={styles.head}>
        <View style={styles.person}>
          <Words look="soft">{t('beneficiary')}</Words>
        </View>
        <View style={styles.service}>
          <Words look="soft">{t('service')}</Words>
        </View>
        <View style={styles.amount}>
          <Words look="soft" atEnd>
            {t('amount')}
          </Words>
        </View>
      </Row>
      {lines.map(line => (
        <Row key={line.reference} style={styles.line}>
          <View style={styles.person}>
            <Words look="strong">{line.fullName}</Words>
            <Words look="soft">{line.reference}</Words>
          </View>
          <View style={styles.service}>
            <Words>{service}</Words>
            <Words look="soft">
              {t('period', {
                start: day(line.startDate),
                end: day(line.endDate),
              })}
            </Words>
          </View>
          <View style={styles.amount}>
            <Words atEnd>{money(line.listPrice)}</Words>
          </View>
        </Row>
      ))}
      <Row style={styles.foot}>
        <View style={styles.half}>
          <Fact
            label={t(invoice.kind === 'credit_note' ? 'refundedBy' : 'paidBy')}
            value={t(invoice.tender)}
          />
          {processorRef && (
            <Fact label={t('transaction')} value={processorRef} />
          )}
          {invoiceNumber && <Fact label={t('invoice')} value={invoiceNumber} />}
        </View>
        <View style={styles.half}>
          {promotion && (
            <Fact
              label={t('discount', {percent: promotion.percentOff})}
              value={money(discount)}
            />
          )}
          <Fact label={t('net')} value={money(net)} />
          <Fact label={t('vat', {percent: vatPercent})} value={money(vat)} />
          <Fact label={t('total')} value={money(invoice.amount)} strong />
        </View>
      </Row>
    </View>
  );
}
