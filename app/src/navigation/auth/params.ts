import type {PendingCode} from '../../store/pendingCode';

export type AuthParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  AskForCode: {purpose: 'signIn' | 'reset'; identifier: string};
  EnterCode: PendingCode;
  NewPassword: PendingCode;
};
