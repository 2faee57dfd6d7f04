import {LegalPage} from '../../screens/legal/LegalPage';
import {Stack} from '../Stack';

export const legalScreens = (
  <>
    <Stack.Screen name="Terms" component={LegalPage} />
    <Stack.Screen name="Privacy" component={LegalPage} />
  </>
);
