import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import ClipboardText from 'iconsax-react-native/dist/esm/ClipboardText';
import Home2 from 'iconsax-react-native/dist/esm/Home2';
import Location from 'iconsax-react-native/dist/esm/Location';
import Profile from 'iconsax-react-native/dist/esm/Profile';
import ScanBarcode from 'iconsax-react-native/dist/esm/ScanBarcode';
import {useTranslation} from 'react-i18next';
import {Icon, type Glyph} from '../../components/Icon/Icon';
import {CardsTab} from '../../screens/cards/CardsTab';
import {FacilitiesTab} from '../../screens/facilities/FacilitiesTab';
import {HomeTab} from '../../screens/home/HomeTab';
import {ProfileTab} from '../../screens/profile/ProfileTab';
import {RegistrationsTab} from '../../screens/registrations/RegistrationsTab';
import {useResumePayment} from '../../utils/hooks/payment';
import {useResumeCode} from '../codeScreens';
import {FloatingTabs} from './FloatingTabs';
import type {TabParams} from './params';

const Tab = createBottomTabNavigator<TabParams>();

const iconOf =
  (glyph: Glyph) =>
  ({focused}: {focused: boolean}) => (
    <Icon glyph={glyph} colour={focused ? 'on-action' : 'outline'} />
  );

const ICONS = {
  Home: iconOf(Home2),
  Facilities: iconOf(Location),
  Cards: iconOf(ScanBarcode),
  Registrations: iconOf(ClipboardText),
  Profile: iconOf(Profile),
};

const drawBar = (props: BottomTabBarProps) => <FloatingTabs {...props} />;

export function Tabs() {
  const {t} = useTranslation();
  useResumePayment();
  useResumeCode();
  return (
    <Tab.Navigator
      tabBar={drawBar}
      screenOptions={({route}) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarIcon: ICONS[route.name],
      })}>
      <Tab.Screen name="Home" component={HomeTab} />
      <Tab.Screen name="Facilities" component={FacilitiesTab} />
      <Tab.Screen name="Cards" component={CardsTab} />
      <Tab.Screen name="Registrations" component={RegistrationsTab} />
      <Tab.Screen name="Profile" component={ProfileTab} />
    </Tab.Navigator>
  );
}
