import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AuthParams} from './auth/params';
import type {BuyingParams} from './buying/params';
import type {LegalParams} from './legal/params';
import type {MemberParams} from './member/params';
import type {ProfileParams} from './profile/params';
import type {TabParams} from './tabs/params';

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AuthParams &
  BuyingParams &
  LegalParams &
  MemberParams &
  ProfileParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;
