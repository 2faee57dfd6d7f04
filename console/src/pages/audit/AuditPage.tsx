import type {AuditQuery} from '@douz/domain/contracts/audit';
import {calendarDateSchema} from '@douz/domain/contracts/values';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card/Card';
import {Page} from '../../components/Page/Page';
import {useWorkplace} from '../../utils/hooks/workplaces';
import {Button} from '../../components/Button/Button';
import {AuditEntries} from './AuditEntries';
import {AuditFilters} from './AuditFilters';

/** A year that is still being typed filters nothing. */
const wholeDate = (date?: string) => calendarDateSchema.safeParse(date).data;

export function AuditPage() {
  const {t} = useTranslation();
  const [filters, setFilters] = useState<AuditQuery>({});
  const query = {
    ...filters,
    facilityId: useWorkplace()?.id,
    startDate: wholeDate(filters.startDate),
    endDate: wholeDate(filters.endDate),
  };
  const clear = Object.values(filters).some(Boolean) && (
    <Button variant="secondary" onPress={() => setFilters({})}>
      {t('audit.clear')}
    </Button>
  );
  return (
    <Page
      title={t('audit.title')}
      description={t('audit.description')}
      actions={clear}>
      <Card>
        <AuditFilters
          filters={filters}
          onChange={change => setFilters({...filters, ...change})}
        />
        <AuditEntries key={JSON.stringify(query)} query={query} />
      </Card>
    </Page>
  );
}
