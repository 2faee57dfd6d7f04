import {AskForCode} from '../../screens/auth/AskForCode';
import {EnterCode} from '../../screens/auth/EnterCode';
import {NewPassword} from '../../screens/auth/NewPassword';
import {SignIn} from '../../screens/auth/SignIn';
import {SignUp} from '../../screens/auth/SignUp';
import {Welcome} from '../../screens/auth/Welcome';
import {Stack} from '../Stack';

export const authScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Welcome"
      component={Welcome}
      options={{animationTypeForReplace: 'pop'}}
    />
    <Stack.Screen name="SignUp" component={SignUp} />
    <Stack.Screen name="SignIn" component={SignIn} />
    <Stack.Screen name="AskForCode" component={AskForCode} />
    <Stack.Screen name="EnterCode" component={EnterCode} />
    <Stack.Screen name="NewPassword" component={NewPassword} />
  </Stack.Group>
);
