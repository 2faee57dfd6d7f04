import type {GateVerdict} from '@douz/domain/contracts/gate';
import {canOverride} from '@douz/domain/rules/overrides';
import {EARLY_ENTRY_MINUTES} from '@douz/domain/rules/sessions';
import {wallClockAt} from '@douz/domain/rules/time';
import {useTranslation} from 'react-i18next';
import {Cross, Tick} from '../../../components/Icon/marks';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import {useZone} from '../../../utils/hooks/clock';
import {timeOnScreen} from '../useCheckpoint';
import {FacePlate} from './FacePlate';
import {Signal} from './Signal';
import {SignalButton} from './SignalButton';

interface Props {
  verdict: GateVerdict;
  onOverride: (subscriptionId: string) => void;
}

export function Verdict({verdict, onOverride}: Props) {
  const {t} = useTranslation();
  const {name, list} = useFormat();
  const {days, week} = useCatalogueWords();
  const zone = useZone();
  const {result, reason, entrant} = verdict;
  const time =
    entrant?.lastEntryAt &&
    wallClockAt(Date.parse(entrant.lastEntryAt), zone).time;
  return (
    <Signal
      look={result}
      glyph={reason ? Cross : Tick}
      title={reason ? t(`gate.reasons.${reason}.title`) : t('gate.granted')}
      message={
        reason &&
        t(`gate.reasons.${reason}.message`, {
          time,
          minutes: EARLY_ENTRY_MINUTES,
        })
      }>
      {entrant && (
        <FacePlate face={entrant}>
          <p className="text-section">
            {list([name(entrant.activity.names), name(entrant.plan.names)])}
          </p>
          <div className="text-ink-soft">
            {week(entrant.slots).map(words => (
              <p key={words}>{words}</p>
            ))}
            <p>{days(entrant.startDate, entrant.endDate)}</p>
          </div>
        </FacePlate>
      )}
      {entrant && canOverride(reason) && (
        <SignalButton
          note={t('gate.logged')}
          onPress={() => onOverride(entrant.subscriptionId)}>
          {t('gate.override')}
        </SignalButton>
      )}
      <span
        className="absolute bottom-0 start-0 h-1.5 w-full bg-on-hue opacity-40 motion-reduce:hidden"
        style={{
          animation: `run-out ${timeOnScreen(verdict)}ms linear forwards`,
        }}
      />
    </Signal>
  );
}
