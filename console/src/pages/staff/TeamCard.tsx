import {
  staffRoles,
  type StaffMember,
  type StaffRole,
} from '@douz/domain/contracts/staff';
import {foldText, matcherFor} from '@douz/domain/text/search';
import {UserSearch} from 'iconsax-reactjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card/Card';
import {Select} from '../../components/Choice/Select';
import {SearchBox} from '../../components/Field/SearchBox';
import {EmptyState} from '../../components/State/EmptyState';
import {useWorkplace} from '../../utils/hooks/workplaces';
import type {Errand} from './ColleagueMenu';
import {TeamTable} from './TeamTable';

interface Props {
  people: readonly StaffMember[];
  onErrand: (errand: Errand) => void;
}

export function TeamCard({people, onErrand}: Props) {
  const {t} = useTranslation();
  const workplace = useWorkplace();
  const [search, setSearch] = useState('');
  const [role, setRole] = useState<StaffRole | 'all'>('all');

  const matches = matcherFor(search);
  // Administrators work at every facility.
  const worksHere = ({facilityId}: StaffMember) =>
    !workplace || !facilityId || facilityId === workplace.id;
  const shown = people.filter(
    person =>
      worksHere(person) &&
      (role === 'all' || person.role === role) &&
      matches(foldText(`${person.fullName} ${person.email}`)),
  );

  return (
    <Card>
      <div className="flex flex-col gap-3 sm:flex-row">
        <SearchBox
          label={t('staff.search')}
          value={search}
          onChange={setSearch}
          className="sm:max-w-sm"
        />
        <Select
          hideLabel
          label={t('staff.roleFilter')}
          options={[
            {value: 'all', label: t('staff.allRoles')},
            ...staffRoles.map(value => ({value, label: t(`roles.${value}`)})),
          ]}
          value={role}
          onChange={chosen => setRole(chosen)}
          className="sm:w-56"
        />
      </div>
      {shown.length > 0 ? (
        <TeamTable people={shown} onErrand={onErrand} />
      ) : (
        <EmptyState
          glyph={UserSearch}
          tone="neutral"
          title={t('staff.empty.title')}
          message={t('staff.empty.message')}
        />
      )}
    </Card>
  );
}
