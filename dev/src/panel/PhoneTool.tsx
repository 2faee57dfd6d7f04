import {HOUR} from '@douz/domain/rules/time';
import {useStore} from 'zustand';
import type {PhoneSettings} from '../device/phone';
import {cities} from '../sample/cities';
import {Choice} from './Choice';
import {useAction} from './queries';
import {Tool} from './Tool';

const POSITIONS = {
  ...Object.fromEntries(
    Object.values(cities).map(({names, lat, lng}) => [names.en, {lat, lng}]),
  ),
  'No signal': null,
};

const MINUTES_AWAY = [4, 6, 60];

function Setting<Name extends keyof PhoneSettings>(props: {
  name: Name;
  label: string;
  options: Record<string, PhoneSettings[Name]>;
}) {
  const {phone} = window.douz;
  const value = useStore(
    phone,
    (settings: PhoneSettings) => settings[props.name],
  );
  return (
    <Choice
      {...props}
      value={value}
      onChange={chosen => phone.setState({[props.name]: chosen})}
    />
  );
}

export function PhoneTool() {
  const {phone, leaveAppFor} = window.douz;
  const {brightnessRaised, openedLinks} = useStore(phone);
  const {mutate: run, error} = useAction();

  return (
    <Tool title="Device" error={error}>
      <Setting
        name="airplaneMode"
        label="Airplane mode"
        options={{Off: false, On: true}}
      />
      <Setting
        name="biometrics"
        label="Biometrics"
        options={{
          'None enrolled': null,
          'Face ID': 'faceId',
          'Touch ID': 'touchId',
          Android: 'biometrics',
        }}
      />
      <Setting
        name="locationPermission"
        label="Location access"
        options={{Ask: 'ask', Granted: 'granted', Denied: 'denied'}}
      />
      <Setting name="position" label="Position" options={POSITIONS} />
      <Setting
        name="clockError"
        label="Its clock"
        options={{Right: 0, 'An hour fast': HOUR, 'An hour slow': -HOUR}}
      />
      <div className="line">
        <span className="soft">Background for</span>
        <div className="buttons">
          {MINUTES_AWAY.map(minutes => (
            <button
              key={minutes}
              type="button"
              onClick={() => run(() => leaveAppFor(minutes))}>
              {minutes} min
            </button>
          ))}
        </div>
      </div>
      <p className="soft one-line">
        Brightness is {brightnessRaised ? 'raised' : 'normal'}.
        {openedLinks.length > 0 && ` Last opened ${openedLinks.at(-1)}`}
      </p>
    </Tool>
  );
}
