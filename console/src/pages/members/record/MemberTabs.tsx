import type {MemberRecord} from '@douz/domain/contracts/members';
import {subscriptionStatuses} from '@douz/domain/contracts/subscriptions';
import {Login, ReceiptText} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card/Card';
import {EmptyState} from '../../../components/State/EmptyState';
import {Tabs} from '../../../components/Tabs/Tabs';
import {VoucherTable} from '../../../components/Takings/VoucherTable';
import {HeldSubscription} from './HeldSubscription';
import {VisitTable} from './VisitTable';

export function MemberTabs({member}: {member: MemberRecord}) {
  const {t} = useTranslation();
  const {subscriptions, visits, vouchers} = member;
  const currentFirst = subscriptionStatuses.flatMap(status =>
    subscriptions.filter(each => each.status === status),
  );
  return (
    <Tabs
      label={member.fullName}
      tabs={[
        {
          id: 'subscriptions',
          label: t('members.subscriptions'),
          content: currentFirst.map(each => (
            <HeldSubscription
              key={each.id}
              member={member}
              subscription={each}
            />
          )),
        },
        {
          id: 'visits',
          label: t('members.visits.tab'),
          content: (
            <Card>
              {visits.length > 0 ? (
                <VisitTable {...member} />
              ) : (
                <EmptyState
                  glyph={Login}
                  title={t('members.visits.empty')}
                  message={t('members.visits.emptyHint')}
                />
              )}
            </Card>
          ),
        },
        {
          id: 'receipts',
          label: t('members.receipts.tab'),
          content: (
            <Card>
              {vouchers.length > 0 ? (
                <VoucherTable vouchers={vouchers} />
              ) : (
                <EmptyState
                  glyph={ReceiptText}
                  tone="violet"
                  title={t('members.receipts.empty')}
                  message={t('members.receipts.emptyHint')}
                />
              )}
            </Card>
          ),
        },
      ]}
    />
  );
}
