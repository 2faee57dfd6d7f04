import type {Invoice} from '@douz/domain/contracts/invoices';
import {dateAt} from '@douz/domain/rules/time';
import {useNavigation} from '@react-navigation/native';
import DocumentText from 'iconsax-react-native/dist/esm/DocumentText';
import MoneyRecive from 'iconsax-react-native/dist/esm/MoneyRecive';
import ReceiptText from 'iconsax-react-native/dist/esm/ReceiptText';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconDisc} from '../../../components/Icon/IconDisc';
import {Surface} from '../../../components/Surface/Surface';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {useZone} from '../../../utils/hooks/clock';

const DISCS = {
  invoice: {glyph: DocumentText, tone: 'violet'},
  receipt: {glyph: ReceiptText, tone: 'success'},
  credit_note: {glyph: MoneyRecive, tone: 'warning'},
} as const;

export function InvoiceRow({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const {id, kind, number, amount, facilityNames, issuedAt} = invoice;
  const issuedOn = dateAt(Date.parse(issuedAt), useZone());

  return (
    <Surface
      onPress={() => navigation.navigate('Invoice', {invoiceId: id})}
      className="flex-row items-center">
      <IconDisc {...DISCS[kind]} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="title">{t(`invoices.kind.${kind}`)}</Text>
          <Text variant="title" colour="violet-ink">
            {format.amount(amount)}
          </Text>
        </View>
        <Text variant="small" colour="ink-soft" numberOfLines={1}>
          {format.name(facilityNames)}
        </Text>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="small" colour="ink-hint">
            {format.ltr(number)}
          </Text>
          <Text variant="small" colour="ink-hint">
            {format.date(issuedOn)}
          </Text>
        </View>
      </View>
    </Surface>
  );
}
