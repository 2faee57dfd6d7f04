import type {Subscription} from '@douz/domain/contracts/subscriptions';
import type {Renewal} from '@douz/domain/rules/renewal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {OnlineButton} from '../../../components/Button/OnlineButton';
import {ActivityLine} from '../../../components/cards/subscription/ActivityLine';
import {MemberAvatar} from '../../../components/cards/subscription/MemberAvatar';
import {CheckboxRow} from '../../../components/Choice/CheckboxRow';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {Section} from '../../../components/Screen/Section';
import {Surface} from '../../../components/Surface/Surface';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {useSubscriptionTexts} from '../../../i18n/useSubscriptionTexts';
import {
  renewalCandidates,
  startsFor,
  type RenewalStart,
} from '../../../models/renewals';
import {useToday} from '../../../utils/hooks/clock';
import {StartChoice} from './StartChoice';
import {useOpenWizard} from './useBeginRenewal';

interface Props {
  subscription: Subscription;
  family: Subscription[];
  renewal: Renewal;
}

export function RenewalChoices({subscription, family, renewal}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const texts = useSubscriptionTexts();
  const openWizard = useOpenWizard();
  const [wanted, setWanted] = useState<RenewalStart>();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});

  const starts = startsFor(renewal);
  const isLate = starts.includes('today');
  const start =
    starts.find(each => each === wanted) ?? (isLate ? 'today' : 'followOn');
  const candidates = renewalCandidates(family, subscription, start, useToday());
  // Those who joined together most likely go on together.
  const isTicked = ({id, endDate}: Subscription) =>
    ticks[id] ?? endDate === subscription.endDate;
  const [first, ...others] = candidates
    .map(each => each.subscription)
    .filter(isTicked);

  return (
    <ScrollScreen
      title={t('renewal.title')}
      footer={
        <OnlineButton
          label={t('common.continue')}
          offlineReason={t('renewal.offline')}
          disabled={!first}
          onPress={() => first && openWizard(start, [first, ...others])}
        />
      }>
      <Surface>
        <ActivityLine
          purchased={subscription}
          note={format.name(subscription.plan.names)}
        />
      </Surface>
      {isLate && (
        <StartChoice
          subscription={subscription}
          renewal={renewal}
          value={start}
          onChange={setWanted}
        />
      )}
      <Section title={t('renewal.who')}>
        <Surface>
          {candidates.map(({subscription: each, period}) => (
            <CheckboxRow
              key={each.id}
              label={each.beneficiaryName}
              detail={texts.period(period)}
              start={<MemberAvatar subscription={each} size={40} />}
              checked={isTicked(each)}
              onPress={() => setTicks({...ticks, [each.id]: !isTicked(each)})}
            />
          ))}
        </Surface>
      </Section>
      <Text variant="small" colour="ink-soft">
        {t('renewal.terms')}
      </Text>
    </ScrollScreen>
  );
}
