import type {Invoice} from '@douz/domain/contracts/invoices';
import Share from 'iconsax-react-native/dist/esm/Share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button/Button';
import {FactList} from '../../../components/cards/FactList';
import {Notice} from '../../../components/Notice/Notice';
import {Screen} from '../../../components/Screen/Screen';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {Skeleton} from '../../../components/State/Skeleton';
import {toast} from '../../../components/Toast/toast';
import {useDevice} from '../../../device/DeviceProvider';
import {useFormat} from '../../../i18n/useFormat';
import {hasCode} from '../../../services/http/ApiError';
import {useErrorText} from '../../../utils/hooks/errors';
import {useInvoicePdf} from '../../../utils/hooks/pdf';
import {InvoiceDetails} from './InvoiceDetails';

/** The PDF or, for as long as it cannot be shown, the details saved on the phone. */
export function InvoiceViewer({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const {PdfView, sharing} = useDevice();
  const {data: file, error, isPending, refetch} = useInvoicePdf(invoice);
  const [isUnreadable, setUnreadable] = useState(false);
  const number = format.ltr(invoice.number);

  async function share() {
    if (
      file &&
      (await sharing.shareFile(file, 'application/pdf')) === 'unavailable'
    ) {
      toast.error(t('invoices.shareFailed'));
    }
  }
  const frame = {
    title: t(`invoices.kind.${invoice.kind}`),
    footer: (
      <Button
        glyph={Share}
        label={t('invoices.share')}
        disabled={!file}
        onPress={share}
      />
    ),
  };

  if (file && !isUnreadable) {
    return (
      <Screen {...frame}>
        <View className="flex-1 gap-3 px-5 pt-1">
          <FactList
            facts={[
              {
                label: number,
                value: format.amount(invoice.amount),
                money: true,
              },
            ]}
          />
          <View className="flex-1 overflow-hidden rounded-2xl border border-hairline bg-quiet">
            <PdfView
              file={file}
              label={t('invoices.document', {number})}
              onError={() => setUnreadable(true)}
            />
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <ScrollScreen {...frame}>
      <InvoiceDetails invoice={invoice} />
      {isPending && <Skeleton height={280} count={1} />}
      {isUnreadable && (
        <Notice tone="warning" message={t('invoices.unreadable')} />
      )}
      {error && (
        <Notice
          message={
            hasCode(error, 'offline') ? t('invoices.offline') : errorText(error)
          }
          action={{label: t('common.retry'), onPress: () => refetch()}}
        />
      )}
    </ScrollScreen>
  );
}
