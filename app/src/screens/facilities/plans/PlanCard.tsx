import type {Plan} from '@douz/domain/contracts/catalogue';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Caption} from '../../../components/Choice/Caption';
import {Chevron} from '../../../components/Icon/Chevron';
import {Rule} from '../../../components/Surface/Rule';
import {Surface} from '../../../components/Surface/Surface';
import {useFormat} from '../../../i18n/useFormat';
import {planTerms} from './plans';
import {Rates} from './Rates';

export function PlanCard({plan, onPress}: {plan: Plan; onPress?: () => void}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Surface onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Caption label={format.name(plan.names)} detail={planTerms(plan, t)} />
        {onPress && <Chevron />}
      </View>
      <Rule />
      <Rates bands={plan.priceBands} />
    </Surface>
  );
}
