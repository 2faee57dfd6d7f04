import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {periodFrom} from '@douz/domain/rules/calendar';
import type {Renewal} from '@douz/domain/rules/renewal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OptionPill} from '../../../components/Choice/OptionPill';
import {Notice} from '../../../components/Notice/Notice';
import {Section} from '../../../components/Screen/Section';
import {useFormat} from '../../../i18n/useFormat';
import {useSubscriptionTexts} from '../../../i18n/useSubscriptionTexts';
import type {RenewalStart} from '../../../models/renewals';
import {useToday} from '../../../utils/hooks/clock';

interface Props {
  subscription: Subscription;
  renewal: Renewal;
  value: RenewalStart;
  onChange: (start: RenewalStart) => void;
}

/** For a late renewal, which would otherwise sell days that are already gone. */
export function StartChoice({
  subscription: {endDate, plan},
  renewal,
  value,
  onChange,
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const texts = useSubscriptionTexts();
  const fromToday = periodFrom(useToday(), plan.durationMonths);
  const option = (start: RenewalStart) => ({
    label: t(`renewal.start.${start}`),
    selected: start === value,
    onPress: () => onChange(start),
  });

  return (
    <>
      <Notice
        tone="warning"
        title={t('renewal.endedOn', {date: format.date(endDate, 'long')})}
        message={
          renewal.state === 'open'
            ? t('renewal.daysGone', {count: renewal.daysGone})
            : t('renewal.periodOver')
        }
      />
      <Section title={t('renewal.when')}>
        <View
          role="radiogroup"
          aria-label={t('renewal.when')}
          className="gap-2">
          <OptionPill {...option('today')} detail={texts.period(fromToday)} />
          {renewal.state === 'open' && (
            <OptionPill
              {...option('followOn')}
              detail={texts.period(renewal.period)}
            />
          )}
        </View>
      </Section>
    </>
  );
}
