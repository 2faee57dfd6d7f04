import {createPhone, type Phone, type PhoneSettings} from '../../device/phone';
import {keptValue} from './local-store';

/** A phone whose settings survive a reload, and which follows its browser tab. */
export function createBrowserPhone(): Phone {
  const kept = keptValue<PhoneSettings>('phone');
  const url = new URLSearchParams(location.search).get('link');
  const phone = createPhone({
    languages: navigator.languages,
    incomingLink: url ? {url} : undefined,
    ...kept.read(),
  });

  phone.subscribe(state =>
    kept.write({
      airplaneMode: state.airplaneMode,
      biometrics: state.biometrics,
      locationPermission: state.locationPermission,
      position: state.position,
      timeSkipped: state.timeSkipped,
      clockError: state.clockError,
    }),
  );
  document.addEventListener('visibilitychange', () =>
    phone.setState({foreground: document.hidden ? 'background' : 'active'}),
  );
  addEventListener('offline', () => phone.setState({airplaneMode: true}));
  addEventListener('online', () => phone.setState({airplaneMode: false}));
  return phone;
}
