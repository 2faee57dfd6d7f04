import type {Beneficiary} from '@douz/domain/contracts/beneficiaries';
import {ageOn} from '@douz/domain/rules/calendar';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar/Avatar';
import {CheckboxRow} from '../../../components/Choice/CheckboxRow';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import type {Admission} from '../../../models/eligibility';
import {useIsCramped} from '../../../theme/useIsCramped';
import {useToday} from '../../../utils/hooks/clock';

interface Props {
  person: Beneficiary;
  admission: Admission;
  checked: boolean;
  onPress: () => void;
}

export function PersonRow({person, admission, ...row}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const today = useToday();
  const age = t('wizard.age', {count: ageOn(person.birthDate, today)});
  const isOpen = admission.state === 'open';

  function detail() {
    switch (admission.state) {
      case 'open':
        return isCramped ? `${age} · ${format.amount(admission.price)}` : age;
      case 'no_rate':
        return t('errors.no_rate');
      case 'clash':
        return t('wizard.people.clash', {
          weekday: format.weekday(admission.slot.weekday),
          time: admission.slot.start,
        });
      default:
        return t(`wizard.people.${admission.state}`);
    }
  }

  return (
    <CheckboxRow
      {...row}
      start={
        <Avatar name={person.fullName} photoUrl={person.photoUrl} size={40} />
      }
      label={person.fullName}
      detail={detail()}
      disabled={!isOpen}
      end={
        isOpen &&
        !isCramped && (
          <Text variant="title" colour="violet-ink">
            {format.amount(admission.price)}
          </Text>
        )
      }
    />
  );
}
