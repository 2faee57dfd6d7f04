import type {Beneficiary} from '@douz/domain/contracts/beneficiaries';
import {ageOn} from '@douz/domain/rules/calendar';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar/Avatar';
import {Caption} from '../../../components/Choice/Caption';
import {Chevron} from '../../../components/Icon/Chevron';
import {Surface} from '../../../components/Surface/Surface';
import {useToday} from '../../../utils/hooks/clock';

interface Props {
  person: Beneficiary;
  onPress: () => void;
}

export function RelativeRow({person, onPress}: Props) {
  const {t} = useTranslation();
  const today = useToday();
  const relation = t(`fields.relations.${person.relation}`);
  const age = t('profile.family.age', {count: ageOn(person.birthDate, today)});
  return (
    <Surface onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Avatar name={person.fullName} photoUrl={person.photoUrl} size={48} />
        <Caption label={person.fullName} detail={`${relation} · ${age}`} />
        <Chevron />
      </View>
    </Surface>
  );
}
