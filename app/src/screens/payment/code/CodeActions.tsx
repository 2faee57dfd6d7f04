import type {Order} from '@douz/domain/contracts/orders';
import Copy from 'iconsax-react-native/dist/esm/Copy';
import Send2 from 'iconsax-react-native/dist/esm/Send2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button/Button';
import {toast} from '../../../components/Toast/toast';
import {useDevice} from '../../../device/DeviceProvider';
import {useFormat} from '../../../i18n/useFormat';
import {useZone} from '../../../utils/hooks/clock';

interface Props {
  order: Order;
  code: string;
  kind: 'counter' | 'fatourati';
}

export function CodeActions({order, code, kind}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const zone = useZone();
  const {clipboard, sharing} = useDevice();

  function copy() {
    clipboard.copy(code);
    toast.success(t(`payment.${kind}.copied`));
  }

  async function share() {
    const outcome = await sharing.shareText(
      t(`payment.${kind}.message`, {
        code,
        amount: format.amount(order.total),
        facility: format.name(order.facility.names),
        deadline: format.instant(order.expiresAt, zone),
      }),
    );
    if (outcome === 'unavailable') {
      toast.error(t('payment.cannotShare'));
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        className="grow"
        glyph={Copy}
        label={t('payment.copy')}
        onPress={copy}
      />
      <Button
        variant="secondary"
        className="grow"
        glyph={Send2}
        label={t('payment.share')}
        onPress={share}
      />
    </View>
  );
}
