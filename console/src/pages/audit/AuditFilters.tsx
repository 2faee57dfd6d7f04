import {auditTopics, type AuditQuery} from '@douz/domain/contracts/audit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Combo} from '../../components/Choice/Combo';
import {Select} from '../../components/Choice/Select';
import {DateInput} from '../../components/Field/DateInput';
import {useTeam} from '../../utils/hooks/team';

const ALL = 'all';

interface Props {
  filters: AuditQuery;
  onChange: (change: AuditQuery) => void;
}

export function AuditFilters({filters, onChange}: Props) {
  const {t} = useTranslation();
  const team = useTeam().data;
  const people = useMemo(
    () => [
      {value: ALL, label: t('audit.everyone')},
      ...(team ?? []).map(({id, fullName, email}) => ({
        value: id,
        label: fullName,
        detail: email,
      })),
    ],
    [team, t],
  );
  return (
    <div className="grid gap-3 pb-2 sm:grid-cols-2 xl:grid-cols-4">
      <Select
        label={t('audit.topic')}
        options={[
          {value: ALL, label: t('audit.allTopics')},
          ...auditTopics.map(value => ({
            value,
            label: t(`frame.sections.${value}`),
          })),
        ]}
        value={filters.topic ?? ALL}
        onChange={topic => onChange({topic: topic === ALL ? undefined : topic})}
      />
      <Combo
        label={t('audit.who')}
        options={people}
        value={filters.staffId ?? ALL}
        onChange={id => onChange({staffId: id === ALL ? undefined : id})}
      />
      <DateInput
        label={t('fields.startDate')}
        value={filters.startDate ?? ''}
        onChange={startDate => onChange({startDate})}
      />
      <DateInput
        label={t('fields.endDate')}
        value={filters.endDate ?? ''}
        onChange={endDate => onChange({endDate})}
      />
    </div>
  );
}
