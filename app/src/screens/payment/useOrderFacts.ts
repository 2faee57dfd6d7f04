import type {Order} from '@douz/domain/contracts/orders';
import {useTranslation} from 'react-i18next';
import type {Fact} from '../../components/cards/FactList';
import {useFormat} from '../../i18n/useFormat';

/** Where, what and for whom. */
export function useOrderFacts({
  facility,
  activity,
  plan,
  lines,
}: Order): Fact[] {
  const {t} = useTranslation();
  const format = useFormat();
  return [
    {label: t('facilities.one'), value: format.name(facility.names)},
    {label: t('facilities.activity'), value: format.name(activity.names)},
    {label: t('wizard.steps.plan'), value: format.name(plan.names)},
    {
      label: t('payment.for'),
      value: format.names(lines.map(line => line.fullName)),
    },
  ];
}
