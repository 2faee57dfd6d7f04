import type {Plan} from '@douz/domain/contracts/catalogue';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OptionPill} from '../../../components/Choice/OptionPill';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {useIsCramped} from '../../../theme/useIsCramped';
import {planTerms} from '../../facilities/plans/plans';

interface Props {
  plan: Plan;
  selected: boolean;
  onPress: () => void;
}

export function PlanOption({plan, ...option}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const label = format.name(plan.names);
  const terms = planTerms(plan, t);
  const prices = new Set(plan.priceBands.map(band => band.price));
  const lowest = format.amount(Math.min(...prices));

  if (isCramped) {
    const price =
      prices.size > 1 ? t('wizard.plan.fromPrice', {lowest}) : lowest;
    return (
      <OptionPill {...option} label={label} detail={`${terms}\n${price}`} />
    );
  }
  return (
    <OptionPill
      {...option}
      label={label}
      detail={terms}
      end={
        <View className="items-end">
          {prices.size > 1 && (
            <Text variant="small" colour="ink-soft">
              {t('wizard.plan.from')}
            </Text>
          )}
          <Text variant="title" colour="violet-ink">
            {lowest}
          </Text>
        </View>
      }
    />
  );
}
