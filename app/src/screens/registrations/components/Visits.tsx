import type {Visit} from '@douz/domain/contracts/access';
import {capitalised} from '@douz/domain/format/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button/Button';
import {Caption} from '../../../components/Choice/Caption';
import {IconDisc} from '../../../components/Icon/IconDisc';
import {Cross, Tick} from '../../../components/Icon/marks';
import {Surface} from '../../../components/Surface/Surface';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {useZone} from '../../../utils/hooks/clock';

const SHOWN_AT_FIRST = 4;

function VisitRow({at, result, reason}: Visit) {
  const {t} = useTranslation();
  const when = useFormat().instant(at, useZone(), 'withWeekday');
  const wasGranted = result === 'granted';
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconDisc
        size={36}
        glyph={wasGranted ? Tick : Cross}
        tone={wasGranted ? 'success' : 'danger'}
      />
      <Caption
        label={capitalised(when)}
        detail={t(`registrations.visits.outcome.${reason ?? result}`)}
      />
    </View>
  );
}

export function Visits({visits}: {visits: Visit[]}) {
  const {t} = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? visits : visits.slice(0, SHOWN_AT_FIRST);

  if (visits.length === 0) {
    return <Text colour="ink-soft">{t('registrations.visits.none')}</Text>;
  }
  return (
    <Surface>
      {shown.map(visit => (
        <VisitRow key={visit.id} {...visit} />
      ))}
      {shown.length < visits.length && (
        <Button
          compact
          variant="secondary"
          label={t('registrations.visits.more')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Surface>
  );
}
