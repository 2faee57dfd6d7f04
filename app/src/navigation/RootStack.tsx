import {useSignedIn} from '../store/session';
import {authScreens} from './auth/screens';
import {buyingScreens} from './buying/screens';
import {legalScreens} from './legal/screens';
import {memberScreens} from './member/screens';
import {profileScreens} from './profile/screens';
import {Stack} from './Stack';
import {Tabs} from './tabs/Tabs';

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} />
    {buyingScreens}
    {memberScreens}
    {profileScreens}
  </>
);

export function RootStack() {
  const isSignedIn = useSignedIn();
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {isSignedIn ? signedInScreens : authScreens}
      <Stack.Group navigationKey={isSignedIn ? 'member' : 'visitor'}>
        {legalScreens}
      </Stack.Group>
    </Stack.Navigator>
  );
}
