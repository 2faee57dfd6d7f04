import {CardScreen} from '../../screens/cards/CardScreen';
import {FamilyWeekScreen} from '../../screens/home/week/FamilyWeekScreen';
import {InvoiceScreen} from '../../screens/invoices/InvoiceScreen';
import {InvoicesScreen} from '../../screens/invoices/InvoicesScreen';
import {LinkRegistrationScreen} from '../../screens/registrations/link/LinkRegistrationScreen';
import {RegistrationScreen} from '../../screens/registrations/RegistrationScreen';
import {RenewScreen} from '../../screens/registrations/renewal/RenewScreen';
import {Stack} from '../Stack';

export const memberScreens = (
  <Stack.Group>
    {/* A swipe across the card turns to the next person, so only the edge goes back. */}
    <Stack.Screen
      name="Card"
      component={CardScreen}
      options={{fullScreenGestureEnabled: false}}
    />
    <Stack.Screen name="FamilyWeek" component={FamilyWeekScreen} />
    <Stack.Screen
      name="Registration"
      component={RegistrationScreen}
      getId={({params}) => params.subscriptionId}
    />
    <Stack.Screen name="Renew" component={RenewScreen} />
    <Stack.Screen name="LinkRegistration" component={LinkRegistrationScreen} />
    <Stack.Screen name="Invoices" component={InvoicesScreen} />
    <Stack.Screen name="Invoice" component={InvoiceScreen} />
  </Stack.Group>
);
