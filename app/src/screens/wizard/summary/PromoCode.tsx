import TicketDiscount from 'iconsax-react-native/dist/esm/TicketDiscount';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button/Button';
import {IconButton} from '../../../components/Button/IconButton';
import {TextField} from '../../../components/Field/TextField';
import {Icon} from '../../../components/Icon/Icon';
import {Cross} from '../../../components/Icon/marks';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {editDraft} from '../../../store/wizard';
import type {usePromoCodeForm} from './usePromoCodeForm';

interface Props {
  applied?: string;
  form: ReturnType<typeof usePromoCodeForm>;
}

export function PromoCode({applied, form}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  return applied ? (
    <View className="flex-row items-center gap-3 rounded-2xl bg-mauve-tint py-1 pe-1 ps-4">
      <Icon glyph={TicketDiscount} size={20} colour="mauve-ink" />
      <Text role="status" className="flex-1">
        {t('wizard.promo.applied', {code: format.ltr(applied)})}
      </Text>
      <IconButton
        variant="plain"
        glyph={Cross}
        label={t('wizard.promo.remove')}
        onPress={() => editDraft({promoCode: undefined})}
      />
    </View>
  ) : (
    <TextField
      ltr
      control={form.control}
      name="promoCode"
      label={t('wizard.promo.label')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={form.apply}
      end={
        <Button
          compact
          variant="text"
          className="me-3"
          label={t('wizard.promo.apply')}
          onPress={form.apply}
        />
      }
    />
  );
}
