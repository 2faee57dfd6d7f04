import type {DenialReason} from '@douz/domain/contracts/access';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {facilityIds, venues} from '../sample/venues';
import {Choice} from './Choice';
import {useHolder} from './queries';
import {Tool} from './Tool';

const GATES = Object.fromEntries(
  venues.map(({facility}) => [facility.names.en, facility.id]),
);

const HINTS: Partial<Record<DenialReason, string>> = {
  outside_slot: 'Move the clock to this person’s next session.',
  facility_closed: 'Move the clock to opening hours.',
  wrong_facility: 'Choose the gate of the card’s facility.',
  already_entered: 'A card opens the gate once a session.',
};

export function TurnstileTool() {
  const [chosen, setChosen] = useState<string>();
  const active = useHolder().subscriptions.find(
    ({status}) => status === 'active',
  );
  const facilityId = chosen ?? active?.facility.id ?? facilityIds.family;
  const {
    mutate: scan,
    data: verdict,
    error,
  } = useMutation({mutationFn: window.douz.scanAt});

  return (
    <Tool title="Turnstile" error={error}>
      <Choice
        label="Gate"
        options={GATES}
        value={facilityId}
        onChange={setChosen}
      />
      <div className="buttons">
        <button type="button" className="main" onClick={() => scan(facilityId)}>
          Scan the screen
        </button>
      </div>
      {verdict && (
        <p role="status" className={`outcome ${verdict.result}`}>
          {verdict.reason
            ? `Denied: ${verdict.reason}. ${HINTS[verdict.reason] ?? ''}`
            : 'Granted. Go on through.'}
        </p>
      )}
    </Tool>
  );
}
