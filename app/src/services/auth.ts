import {parsed} from '@douz/domain/client/answers';
import {
  challengeSchema,
  signedInSchema,
  type Challenge,
  type CodeAnswer,
  type CodeRequest,
  type Credentials,
  type NewAccount,
  type PasswordReset,
} from '@douz/domain/contracts/auth';
import type {AxiosInstance} from 'axios';
import {paths} from '../routes/paths';

export const authService = (http: AxiosInstance) => ({
  signUp: (account: NewAccount) =>
    parsed(challengeSchema, http.post(paths.auth.signUp, account)),
  signIn: (credentials: Credentials) =>
    parsed(signedInSchema, http.post(paths.auth.signIn, credentials)),
  requestCode: (request: CodeRequest) =>
    parsed(challengeSchema, http.post(paths.auth.code, request)),
  resendCode: (challenge: Challenge) =>
    parsed(challengeSchema, http.post(paths.auth.resendCode, challenge)),
  verifyCode: (answer: CodeAnswer) =>
    parsed(signedInSchema, http.post(paths.auth.verifyCode, answer)),
  resetPassword: (reset: PasswordReset) =>
    parsed(signedInSchema, http.post(paths.auth.passwordReset, reset)),
  async signOut() {
    await http.delete(paths.auth.session);
  },
});
