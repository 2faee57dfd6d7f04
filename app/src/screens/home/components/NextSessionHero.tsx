import type {Subscription} from '@douz/domain/contracts/subscriptions';
import type {Group} from '@douz/domain/lists/groups';
import {presentHours} from '@douz/domain/rules/opening';
import {wallClockAt} from '@douz/domain/rules/time';
import {useNavigation} from '@react-navigation/native';
import ScanBarcode from 'iconsax-react-native/dist/esm/ScanBarcode';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {HeroCard} from '../../../components/cards/HeroCard';
import {HeroFigure} from '../../../components/cards/HeroFigure';
import {ActivityLine} from '../../../components/cards/subscription/ActivityLine';
import {useSubscriptionTexts} from '../../../i18n/useSubscriptionTexts';
import {nearestOuting} from '../../../models/outings';
import {useNow, useZone} from '../../../utils/hooks/clock';
import {useAccessCards} from '../../cards/useAccessCards';

interface Headline {
  label: string;
  figure: string;
  party: Group<Subscription>;
}

/** The nearest session or, without one, what a card is still good for. */
function useHeadline(
  subscriptions: Subscription[],
  withCard: Subscription[],
): Headline | undefined {
  const {t} = useTranslation();
  const texts = useSubscriptionTexts();
  const now = useNow();
  const zone = useZone();

  const outing = nearestOuting(subscriptions, now, zone);
  if (outing) {
    return {
      label: t(
        outing.startsAt <= now ? 'home.underWay' : 'subscription.nextSession',
      ),
      figure: texts.session(outing.startsAt),
      party: outing.party,
    };
  }
  const free = withCard.find(each => each.slots.length === 0);
  if (free) {
    const hours = presentHours(free.facility, wallClockAt(now, zone));
    return {
      label: t('subscription.freeAccess'),
      figure: hours
        ? t('home.openUntil', {time: hours.close})
        : t('home.closedNow'),
      party: [free],
    };
  }
  const [spent] = withCard;
  return (
    spent && {
      label: t('subscription.nextSession'),
      figure: t('home.noSessionLeft'),
      party: [spent],
    }
  );
}

export function NextSessionHero({
  subscriptions,
}: {
  subscriptions: Subscription[];
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const texts = useSubscriptionTexts();
  const withCard = useAccessCards(subscriptions).flatMap(
    each => each.subscriptions,
  );
  const headline = useHeadline(subscriptions, withCard);
  if (!headline) {
    return null;
  }

  const [first] = headline.party;
  // The next session may belong to a renewal, which has no card yet.
  const card =
    withCard.find(each => headline.party.includes(each)) ??
    withCard.find(each => each.beneficiaryId === first.beneficiaryId) ??
    withCard[0];

  return (
    <HeroCard>
      <HeroFigure label={headline.label} figure={headline.figure} />
      <ActivityLine purchased={first} note={texts.party(headline.party)} />
      {card && (
        <Button
          glyph={ScanBarcode}
          label={t('subscription.showCard')}
          onPress={() =>
            navigation.navigate('Card', {
              beneficiaryId: card.beneficiaryId,
              subscriptionId: card.id,
            })
          }
        />
      )}
    </HeroCard>
  );
}
