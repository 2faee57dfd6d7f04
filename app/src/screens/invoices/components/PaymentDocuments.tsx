import type {Invoice} from '@douz/domain/contracts/invoices';
import type {Group} from '@douz/domain/lists/groups';
import {dateAt} from '@douz/domain/rules/time';
import {useNavigation} from '@react-navigation/native';
import DocumentText from 'iconsax-react-native/dist/esm/DocumentText';
import MoneyRecive from 'iconsax-react-native/dist/esm/MoneyRecive';
import ReceiptText from 'iconsax-react-native/dist/esm/ReceiptText';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {DashedRule} from '../../../components/cards/DashedRule';
import {Caption} from '../../../components/Choice/Caption';
import {Chevron} from '../../../components/Icon/Chevron';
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

function DocumentRow({id, kind, number}: Invoice) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Invoice', {invoiceId: id})}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70">
      <IconDisc size={40} {...DISCS[kind]} />
      <Caption label={t(`invoices.kind.${kind}`)} detail={format.ltr(number)} />
      <Chevron />
    </Pressable>
  );
}

/** One payment or refund, with the documents issued for it. */
export function PaymentDocuments({documents}: {documents: Group<Invoice>}) {
  const format = useFormat();
  const [{amount, facilityNames, issuedAt}] = documents;
  const issuedOn = dateAt(Date.parse(issuedAt), useZone());

  return (
    <Surface>
      <View accessible className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="title">{format.date(issuedOn)}</Text>
          <Text variant="section" role="none" colour="violet-ink">
            {format.amount(amount)}
          </Text>
        </View>
        <Text variant="small" colour="ink-soft">
          {format.name(facilityNames)}
        </Text>
      </View>
      <DashedRule />
      {documents.map(each => (
        <DocumentRow key={each.id} {...each} />
      ))}
    </Surface>
  );
}
