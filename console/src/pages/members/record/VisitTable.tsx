import type {MemberRecord} from '@douz/domain/contracts/members';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge/Badge';
import {Cross, Tick} from '../../../components/Icon/marks';
import {DataTable} from '../../../components/Table/DataTable';
import {useFormat} from '../../../i18n/useFormat';
import {useZone} from '../../../utils/hooks/clock';

export function VisitTable({
  visits,
  subscriptions,
}: Pick<MemberRecord, 'visits' | 'subscriptions'>) {
  const {t} = useTranslation();
  const {instant, name} = useFormat();
  const zone = useZone();
  const activities = new Map(
    subscriptions.map(({id, activity}) => [id, name(activity.names)]),
  );
  return (
    <DataTable
      label={t('members.visits.tab')}
      rows={visits}
      rowKey={({id}) => id}
      pageSize={10}
      columns={[
        {header: t('members.visits.when'), cell: ({at}) => instant(at, zone)},
        {
          header: t('members.subscription'),
          cell: ({subscriptionId}) => activities.get(subscriptionId),
        },
        {
          header: t('members.visits.result'),
          end: true,
          cell: ({reason}) =>
            reason ? (
              <Badge tone="danger" glyph={Cross}>
                {t(`gate.reasons.${reason}.title`)}
              </Badge>
            ) : (
              <Badge tone="success" glyph={Tick}>
                {t('members.visits.granted')}
              </Badge>
            ),
        },
      ]}
    />
  );
}
