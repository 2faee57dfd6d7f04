import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useTranslation} from 'react-i18next';
import {useCatalogueWords} from '../../i18n/useCatalogueWords';
import {Facts} from '../Card/Facts';

export function TermFacts({
  term,
}: {
  term: Pick<Subscription, 'startDate' | 'endDate' | 'slots'>;
}) {
  const {t} = useTranslation();
  const {days, week} = useCatalogueWords();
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
