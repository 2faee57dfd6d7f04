import {CODE_LIFETIME} from '@douz/domain/rules/sign-in';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {serverNow} from '../store/clock';
import {
  forgetPendingCode,
  usePendingCode,
  type PendingCode,
} from '../store/pendingCode';
import {useSignedIn} from '../store/session';

const SCREENS = {
  signUp: 'EnterCode',
  signIn: 'EnterCode',
  reset: 'NewPassword',
  contact: 'ContactCode',
} as const;

export function useOpenCodeScreen() {
  const navigation = useNavigation();
  return useCallback(
    (pending: PendingCode) =>
      navigation.navigate(SCREENS[pending.purpose], pending),
    [navigation],
  );
}

/** Saves the code screen's place until the member goes back from it. */
export function useKeepPending(pending: PendingCode): void {
  const navigation = useNavigation();
  useEffect(() => {
    usePendingCode.setState({pending});
    return navigation.addListener('beforeRemove', forgetPendingCode);
  }, [navigation, pending]);
}

/** Goes back to the code screen that was open when the app was ended. */
export function useResumeCode(): void {
  const openCodeScreen = useOpenCodeScreen();
  const isSignedIn = useSignedIn();
  useEffect(() => {
    const {pending} = usePendingCode.getState();
    const hasScreen = (pending?.purpose === 'contact') === isSignedIn;
    if (pending && hasScreen && serverNow() < pending.sentAt + CODE_LIFETIME) {
      openCodeScreen(pending);
    } else {
      forgetPendingCode();
    }
  }, [isSignedIn, openCodeScreen]);
}
