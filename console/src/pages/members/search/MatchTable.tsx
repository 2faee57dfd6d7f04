import type {MemberMatch} from '@douz/domain/contracts/members';
import {ageOn} from '@douz/domain/rules/calendar';
import {useTranslation} from 'react-i18next';
import {Person} from '../../../components/Avatar/Person';
import {StandingBadge} from '../../../components/Subscription/StandingBadge';
import {Captioned} from '../../../components/Table/Captioned';
import {DataTable} from '../../../components/Table/DataTable';
import {useFormat} from '../../../i18n/useFormat';
import {useToday} from '../../../utils/hooks/clock';
import {useWorkplace} from '../../../utils/hooks/workplaces';

interface Props {
  members: readonly MemberMatch[];
  onOpen: (id: string) => unknown;
}

export function MatchTable({members, onOpen}: Props) {
  const {t} = useTranslation();
  const {name, date, phone, list} = useFormat();
  const today = useToday();
  const isNetwork = !useWorkplace();
  return (
    <DataTable
      label={t('frame.sections.members')}
      rows={members}
      rowKey={({id}) => id}
      onRowAction={({id}) => onOpen(id)}
      columns={[
        {
          header: t('members.member'),
          cell: ({fullName, photoUrl, birthDate}) => (
            <Person
              name={fullName}
              photoUrl={photoUrl}
              caption={list([
                t('members.age', {count: ageOn(birthDate, today)}),
                date(birthDate),
              ])}
            />
          ),
        },
        {
          header: t('members.identity.phone'),
          cell({holder, onSite}) {
            const number = holder?.phone ?? onSite?.phone;
            return number ? (
              <Captioned title={phone(number)} caption={holder?.fullName} />
            ) : (
              '–'
            );
          },
        },
        {
          header: t('members.subscription'),
          cell: ({subscription: {activity, facility, reference}}) => (
            <Captioned
              title={name(activity.names)}
              caption={isNetwork ? name(facility.names) : reference}
            />
          ),
        },
        {
          header: t('members.status'),
          end: true,
          cell: ({subscription}) => <StandingBadge {...subscription} />,
        },
      ]}
    />
  );
}
