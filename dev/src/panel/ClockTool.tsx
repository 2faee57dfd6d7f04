import {writeInstant} from '@douz/domain/format/dates';
import {DAY, HOUR, MINUTE, type Instant} from '@douz/domain/rules/time';
import {useAction, useHolder, useServerClock} from './queries';
import {Tool} from './Tool';

const STEPS = {
  '+1 min': MINUTE,
  '+10 min': 10 * MINUTE,
  '+1 h': HOUR,
  '+1 day': DAY,
  '+73 h': 73 * HOUR,
};

export function ClockTool() {
  const {setClock, advanceClock} = window.douz;
  const clock = useServerClock();
  const {subscriptions} = useHolder();
  const {mutate: run, error} = useAction();

  const [next] = subscriptions
    .flatMap(({nextSession}) => nextSession ?? [])
    .sort();
  const goers = subscriptions.filter(({nextSession}) => nextSession === next);
  const write = (instant: Instant) =>
    clock && writeInstant(instant, clock.zone, 'en', 'withWeekday');

  return (
    <Tool title="Clock" error={error}>
      <p className="reading">{clock ? write(clock.now) : 'No answer yet'}</p>
      <div className="buttons">
        {Object.entries(STEPS).map(([label, step]) => (
          <button
            key={label}
            type="button"
            onClick={() => run(() => advanceClock(step))}>
            {label}
          </button>
        ))}
      </div>
      <div className="buttons">
        <button
          type="button"
          className="main"
          disabled={!next}
          onClick={() => next && run(() => setClock(Date.parse(next)))}>
          Go to next session
        </button>
        <button type="button" onClick={() => run(() => setClock(Date.now()))}>
          Real time
        </button>
      </div>
      {next && (
        <p className="soft one-line">
          {write(Date.parse(next))}:{' '}
          {goers.map(each => each.beneficiaryName).join(', ')}
        </p>
      )}
    </Tool>
  );
}
