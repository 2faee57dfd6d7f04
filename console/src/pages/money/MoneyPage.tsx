import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge/Badge';
import {Page} from '../../components/Page/Page';
import {Tabs} from '../../components/Tabs/Tabs';
import {useStrayPayments} from '../../utils/hooks/money';
import {FillTab} from './fill/FillTab';
import {ReturnsTab} from './returns/ReturnsTab';
import {TakingsTab} from './takings/TakingsTab';
import {VisitsTab} from './visits/VisitsTab';

export function MoneyPage() {
  const {t} = useTranslation();
  const due =
    useStrayPayments().data?.filter(({returnedAt}) => !returnedAt) ?? [];
  const returns = (
    <>
      {t('money.returns.tab')}
      {due.length > 0 && <Badge tone="warning">{due.length}</Badge>}
    </>
  );
  return (
    <Page title={t('frame.sections.money')}>
      <Tabs
        label={t('frame.sections.money')}
        tabs={[
          {
            id: 'takings',
            label: t('money.takings.tab'),
            content: <TakingsTab />,
          },
          {id: 'visits', label: t('money.visits.tab'), content: <VisitsTab />},
          {id: 'fill', label: t('money.fill.tab'), content: <FillTab />},
          {id: 'returns', label: returns, content: <ReturnsTab />},
        ]}
      />
    </Page>
  );
}
