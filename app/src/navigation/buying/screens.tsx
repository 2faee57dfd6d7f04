import {FacilityScreen} from '../../screens/facilities/detail/FacilityScreen';
import {PromotionFacilitiesScreen} from '../../screens/facilities/promotions/PromotionFacilitiesScreen';
import {CardPaymentScreen} from '../../screens/payment/CardPaymentScreen';
import {OrderScreen} from '../../screens/payment/OrderScreen';
import {WizardScreen} from '../../screens/wizard/WizardScreen';
import {Stack} from '../Stack';

export const buyingScreens = (
  <Stack.Group>
    <Stack.Screen name="Facility" component={FacilityScreen} />
    <Stack.Screen
      name="PromotionFacilities"
      component={PromotionFacilitiesScreen}
    />
    <Stack.Screen name="Order" component={OrderScreen} />
    {/* On these two, going back is not leaving: a swipe would skip that. */}
    <Stack.Group screenOptions={{gestureEnabled: false}}>
      <Stack.Screen name="Wizard" component={WizardScreen} />
      <Stack.Screen name="CardPayment" component={CardPaymentScreen} />
    </Stack.Group>
  </Stack.Group>
);
