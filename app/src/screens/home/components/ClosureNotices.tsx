import type {Subscription} from '@douz/domain/contracts/subscriptions';
import type {Period} from '@douz/domain/rules/calendar';
import CalendarRemove from 'iconsax-react-native/dist/esm/CalendarRemove';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice/Notice';
import {useFormat} from '../../../i18n/useFormat';
import {closuresDuring} from '../../../models/outings';

interface Props {
  subscriptions: Subscription[];
  period: Period;
}

export function ClosureNotices({subscriptions, period}: Props) {
  const {t} = useTranslation();
  const format = useFormat();

  return closuresDuring(subscriptions, period).map(
    ({id, facility, startDate, endDate, reasons}) => (
      <Notice
        key={id}
        tone="sky"
        glyph={CalendarRemove}
        title={t(
          startDate === endDate ? 'home.closure.oneDay' : 'home.closure.days',
          {
            facility: format.name(facility.names),
            from: format.date(startDate, 'withWeekday'),
            to: format.date(endDate, 'withWeekday'),
          },
        )}
        message={format.name(reasons)}
      />
    ),
  );
}
