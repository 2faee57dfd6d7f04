import type {SignedIn} from '@douz/domain/contracts/auth';
import {noop, useMutation, useQueryClient} from '@tanstack/react-query';
import {beginSession, endSession} from '../../store/session';
import {keys} from '../query/keys';
import {refresh} from '../query/refresh';
import {useServices} from './services';

function useSessionStart<Input>(prove: (input: Input) => Promise<SignedIn>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: prove,
    async onSuccess({token, account}) {
      client.setQueryData(keys.account, account);
      await beginSession(token);
      // Only answers that come during a session are saved on the phone.
      refresh(client, keys.account, keys.network);
    },
  });
}

export function useSignIn() {
  return useSessionStart(useServices().auth.signIn);
}

export function useVerifyCode() {
  return useSessionStart(useServices().auth.verifyCode);
}

export function useResetPassword() {
  return useSessionStart(useServices().auth.resetPassword);
}

export function useSignUp() {
  return useMutation({mutationFn: useServices().auth.signUp});
}

export function useRequestCode() {
  return useMutation({mutationFn: useServices().auth.requestCode});
}

export function useResendCode() {
  return useMutation({mutationFn: useServices().auth.resendCode});
}

/** Works offline too: the server is told if it can be reached. */
export function useSignOut(): () => void {
  const {auth} = useServices();
  return () => {
    auth.signOut().catch(noop);
    endSession('signed_out');
  };
}
