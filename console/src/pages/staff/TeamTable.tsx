import type {StaffMember} from '@douz/domain/contracts/staff';
import {useTranslation} from 'react-i18next';
import {Person} from '../../components/Avatar/Person';
import {Badge} from '../../components/Badge/Badge';
import {DataTable, type TableColumn} from '../../components/Table/DataTable';
import {useWorkplaceOptions} from '../../utils/hooks/workplaces';
import {ColleagueMenu, type Errand} from './ColleagueMenu';

const TONES = {
  active: 'success',
  invited: 'warning',
  disabled: 'neutral',
} as const;

interface Props {
  people: readonly StaffMember[];
  onErrand: (errand: Errand) => void;
}

function nameCell({fullName, email}: StaffMember) {
  return <Person name={fullName} caption={email} />;
}

export function TeamTable({people, onErrand}: Props) {
  const {t} = useTranslation();
  const facilities = useWorkplaceOptions();
  const columns: TableColumn<StaffMember>[] = [
    {header: t('staff.person'), cell: nameCell},
    {header: t('staff.role'), cell: ({role}) => t(`roles.${role}`)},
    {
      header: t('fields.facility'),
      cell: ({facilityId}) =>
        facilities.find(({value}) => value === facilityId)?.label ??
        t('frame.allFacilities'),
    },
    {
      header: t('staff.status'),
      cell: ({status}) => (
        <Badge tone={TONES[status]}>{t(`staff.statuses.${status}`)}</Badge>
      ),
    },
    {
      header: t('common.actions'),
      bare: true,
      cell: person => <ColleagueMenu person={person} onErrand={onErrand} />,
    },
  ];
  return (
    <DataTable
      label={t('frame.sections.staff')}
      columns={columns}
      rows={people}
      rowKey={({id}) => id}
    />
  );
}
