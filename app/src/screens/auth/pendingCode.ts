import {CODE_LIFETIME} from '@douz/domain/rules/sign-in';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {serverNow} from '../../store/clock';
import {
  forgetPendingCode,
  usePendingCode,
  type PendingCode,
} from '../../store/pendingCode';

export function useOpenCodeScreen() {
  const navigation = useNavigation();
  return useCallback(
    (pending: PendingCode) =>
      navigation.navigate(
        pending.purpose === 'reset' ? 'NewPassword' : 'EnterCode',
        pending,
      ),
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
  useEffect(() => {
    const {pending} = usePendingCode.getState();
    if (pending && serverNow() < pending.sentAt + CODE_LIFETIME) {
      openCodeScreen(pending);
    } else {
      forgetPendingCode();
    }
  }, [openCodeScreen]);
}
