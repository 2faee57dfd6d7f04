import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {capitalised} from '@douz/domain/format/dates';
import {groupsOf, type Group} from '@douz/domain/lists/groups';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyArt} from '../../../assets/empty/EmptyArt';
import {Badge} from '../../../components/Badge/Badge';
import {Button} from '../../../components/Button/Button';
import {ActivityLine} from '../../../components/cards/subscription/ActivityLine';
import {MemberChip} from '../../../components/cards/subscription/MemberChip';
import {Section} from '../../../components/Screen/Section';
import {EmptyState} from '../../../components/State/EmptyState';
import {Rule} from '../../../components/Surface/Rule';
import {Surface} from '../../../components/Surface/Surface';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import type {Outing} from '../../../models/outings';
import {useToday} from '../../../utils/hooks/clock';

function PartyCard({
  party,
  hours,
}: {
  party: Group<Subscription>;
  hours?: ReactNode;
}) {
  return (
    <Surface accessible>
      <ActivityLine purchased={party[0]} end={hours} />
      <Rule />
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        {party.map(each => (
          <MemberChip key={each.id} subscription={each} />
        ))}
      </View>
    </Surface>
  );
}

function Hours({slot}: Pick<Outing, 'slot'>) {
  return (
    <View className="items-end">
      <Text variant="section" role="none">
        {slot.start}
      </Text>
      <Text variant="small" colour="ink-soft">
        {slot.end}
      </Text>
    </View>
  );
}

interface Props {
  outings: Outing[];
  freeAccess: Group<Subscription>[];
}

export function WeekAgenda({outings, freeAccess}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [showsPast, setShowsPast] = useState(false);
  const coming = outings.filter(outing => outing.date >= today);
  const shown = showsPast || coming.length === 0 ? outings : coming;

  if (outings.length + freeAccess.length === 0) {
    return (
      <EmptyState
        art={<EmptyArt name="week" />}
        title={t('week.empty.title')}
        message={t('week.empty.message')}
      />
    );
  }
  return (
    <>
      {shown.length < outings.length && (
        <Button
          compact
          variant="secondary"
          className="self-center"
          label={t('week.showPast')}
          onPress={() => setShowsPast(true)}
        />
      )}
      {groupsOf(shown, outing => outing.date).map(day => {
        const [{date}] = day;
        return (
          <Section
            key={date}
            title={capitalised(format.date(date, 'withWeekday'))}
            action={
              date === today && (
                <Badge tone="lime" label={t('subscription.today')} />
              )
            }>
            {day.map(({slot, party}) => (
              <PartyCard
                key={slot.id}
                party={party}
                hours={<Hours slot={slot} />}
              />
            ))}
          </Section>
        );
      })}
      {freeAccess.length > 0 && (
        <Section title={t('subscription.freeAccess')}>
          {freeAccess.map(party => (
            <PartyCard key={party[0].id} party={party} />
          ))}
        </Section>
      )}
    </>
  );
}
