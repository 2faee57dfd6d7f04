import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useTranslation} from 'react-i18next';
import {Facts} from '../../../components/Card/Facts';
import {useCatalogueWords} from '../../catalogue/parts/useCatalogueWords';
import {useWeekWords} from './useWeekWords';

export function TermFacts({
  term,
}: {
  term: Pick<Subscription, 'startDate' | 'endDate' | 'slots'>;
}) {
  const {t} = useTranslation();
  const {days} = useCatalogueWords();
  const week = useWeekWords();
  return (
    <Facts
      facts={[
        {label: t('members.period'), value: days(term.startDate, term.endDate)},
        {
          label: t('members.slots'),
          value: week(term.slots).map(words => <p key={words}>{words}</p>),
        },
      ]}
    />
  );
}
