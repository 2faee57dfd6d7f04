import {capitalised} from '@douz/domain/format/dates';
import {seatsLeft} from '@douz/domain/rules/slots';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CheckboxRow} from '../../../components/Choice/CheckboxRow';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {useSubscriptionTexts} from '../../../i18n/useSubscriptionTexts';
import type {SlotOption} from '../../../models/eligibility';

const FEW_SEATS = 3;

export function SlotRow({
  slot,
  state,
  onPress,
}: SlotOption & {onPress: () => void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {hours} = useSubscriptionTexts();
  const count = seatsLeft(slot);
  return (
    <CheckboxRow
      label={capitalised(format.weekday(slot.weekday))}
      checked={state === 'chosen'}
      disabled={state === 'full' || state === 'blocked'}
      onPress={onPress}
      end={
        <View className="max-w-[55%] items-end">
          <Text variant="title">{hours(slot)}</Text>
          {state === 'full' ? (
            <Text variant="small" weight="bold" colour="danger-ink">
              {count === 0
                ? t('wizard.slots.full')
                : t('wizard.slots.tooFew', {count})}
            </Text>
          ) : (
            <Text
              variant="small"
              colour={count > FEW_SEATS ? 'ink-soft' : 'warning-ink'}>
              {t('wizard.slots.seats', {count})}
            </Text>
          )}
        </View>
      }
    />
  );
}
