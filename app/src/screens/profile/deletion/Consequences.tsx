import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../../components/Notice/Notice';
import {Section} from '../../../components/Screen/Section';
import {Surface} from '../../../components/Surface/Surface';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {paidDaysLeft} from '../../../utils/helpers/paidDaysLeft';
import {useToday} from '../../../utils/hooks/clock';
import {Warning} from './Warning';

export function Consequences({subscriptions}: {subscriptions: Subscription[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const lost = subscriptions.filter(
    each => each.source === 'app' && paidDaysLeft(each, today) > 0,
  );

  return (
    <>
      <Warning
        title={t('profile.deletion.final')}
        message={t('profile.deletion.erased')}
      />
      {lost.length === 0 ? (
        <Notice tone="success" message={t('profile.deletion.nothingLost')} />
      ) : (
        <Section title={t('profile.deletion.lost')}>
          {lost.map(each => (
            <Surface key={each.id}>
              <View className="gap-1">
                <Text variant="title">{each.beneficiaryName}</Text>
                <Text variant="small" colour="ink-soft">
                  {`${format.name(each.activity.names)} · ${format.name(each.facility.names)}`}
                </Text>
                <Text colour="danger-ink">
                  {t('profile.deletion.days', {
                    count: paidDaysLeft(each, today),
                    end: format.date(each.endDate),
                  })}
                </Text>
              </View>
            </Surface>
          ))}
        </Section>
      )}
      {subscriptions.some(({source}) => source === 'counter_linked') && (
        <Notice message={t('profile.deletion.unlinked')} />
      )}
      <Notice message={t('profile.deletion.invoicesKept')} />
    </>
  );
}
