import {
  getActionFromState,
  getStateFromPath,
  type PathConfigMap,
} from '@react-navigation/native';
import type {RootParams} from './params';

const PREFIX = /^douz:\/\//i;
const ID = '([0-9a-f-]{36})';

// A link only ever opens a page. None starts a payment or changes anything.
const screens: PathConfigMap<RootParams> = {
  Tabs: {
    screens: {
      Home: 'home',
      Facilities: 'facilities',
      Cards: 'cards',
      Registrations: 'registrations',
      Profile: 'profile',
    },
  },
  FamilyWeek: 'week',
  Facility: `facilities/:facilityId${ID}`,
  Card: `cards/:beneficiaryId${ID}`,
  LinkRegistration: 'registrations/link',
  Registration: `registrations/:subscriptionId${ID}`,
  Renew: `registrations/:subscriptionId${ID}/renew`,
  Order: `orders/:orderId${ID}`,
  Invoices: 'invoices',
  Invoice: `invoices/:invoiceId${ID}`,
  Details: 'profile/details',
  Family: 'profile/family',
  Terms: 'terms',
  Privacy: 'privacy',
};

/** The screen that a `douz://` link names, and the action that opens it. */
export function targetOf(url: string) {
  if (!PREFIX.test(url)) {
    return undefined;
  }
  // A query would reach the screen as parameters that nothing has checked.
  const path = url
    .replace(PREFIX, '')
    .replace(/[?#].*/, '')
    .toLowerCase();
  const state = getStateFromPath<RootParams>(path, {screens});
  const action = state && getActionFromState(state, {screens});
  return action && {screen: state.routes[0]?.name, action};
}
