import {BeneficiaryEditor} from '../../screens/profile/family/BeneficiaryEditor';
import {Family} from '../../screens/profile/family/Family';
import {ChangePassword} from '../../screens/profile/details/ChangePassword';
import {Contact} from '../../screens/profile/details/Contact';
import {ContactCode} from '../../screens/profile/details/ContactCode';
import {Details} from '../../screens/profile/details/Details';
import {DeleteAccount} from '../../screens/profile/deletion/DeleteAccount';
import {Stack} from '../Stack';

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="Details" component={Details} />
    <Stack.Screen name="Contact" component={Contact} />
    <Stack.Screen name="ContactCode" component={ContactCode} />
    <Stack.Screen name="ChangePassword" component={ChangePassword} />
    <Stack.Screen name="Family" component={Family} />
    <Stack.Screen name="BeneficiaryForm" component={BeneficiaryEditor} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
  </Stack.Group>
);
