import {writeDate} from '@douz/domain/format/dates';
import {inLanguage} from '@douz/domain/format/language';
import {logoMark} from '@douz/domain/look/logo';
import {
  Document,
  Page,
  Path,
  Rect,
  StyleSheet,
  Svg,
  View,
} from '@react-pdf/renderer';
import {Charges} from './Charges';
import {colours, DocumentLanguage, Fact, Row, Words} from './parts';
import type {PrintJob} from './pdf-printer';
import {documentTexts} from './texts';

const styles = StyleSheet.create({
  page: {
    padding: 44,
    gap: 28,
    fontFamily: ['Plex', 'Tifinagh'],
    fontSize: 10,
    color: colours.ink,
  },
  block: {paddingHorizontal: 12, columnGap: 40},
  half: {flex: 1},
  after: {marginTop: 8},
});

function Mark() {
  const {size, tileRadius, arch, arrow, arrowWidth} = logoMark;
  return (
    <Svg width={size} height={size}>
      <Rect
        width={size}
        height={size}
        rx={tileRadius}
        ry={tileRadius}
        fill={colours.lime}
      />
      <Path d={arch} fill={colours['on-hue']} />
      <Path
        d={arrow}
        fill="none"
        stroke={colours.lime}
        strokeWidth={arrowWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function InvoiceDocument({invoice, language}: PrintJob) {
  const {seller, buyerName, facilityNames} = invoice.content;
  const t = documentTexts(language);
  return (
    <Document
      title={invoice.number}
      author={seller.name}
      creator="Douz"
      language={language}
      creationDate={new Date(invoice.issuedAt)}>
      <Page size="A4" style={styles.page}>
        <DocumentLanguage value={language}>
          <Row style={styles.block}>
            <Mark />
            <View style={styles.half}>
              <Words look="title" atEnd>
                {t(invoice.kind)}
              </Words>
              <Words look="strong" atEnd>
                {invoice.number}
              </Words>
              <Words look="soft" atEnd>
                {writeDate(invoice.issuedOn, language, 'long')}
              </Words>
            </View>
          </Row>
          <Row style={styles.block}>
            <View style={styles.half}>
              <Words look="soft">{t('seller')}</Words>
              <Words look="strong">{seller.name}</Words>
              <Words>{seller.address}</Words>
              <Words>{seller.email}</Words>
              <View style={styles.after}>
                <Fact label={t('ice')} value={seller.ice} />
                <Fact label={t('taxId')} value={seller.taxId} />
                <Fact
                  label={t('professionalTax')}
                  value={seller.professionalTax}
                />
              </View>
            </View>
            <View style={styles.half}>
              <Words look="soft">{t('buyer')}</Words>
              <Words look="strong">{buyerName}</Words>
              <View style={styles.after}>
                <Words look="soft">{t('facility')}</Words>
                <Words look="strong">
                  {inLanguage(facilityNames, language)}
                </Words>
              </View>
            </View>
          </Row>
          <Charges invoice={invoice} language={language} />
        </DocumentLanguage>
      </Page>
    </Document>
  );
}
