import {Suspense} from 'react';
import {SignInPage} from '../pages/auth/SignInPage';
import {Splash} from '../pages/fallback/Splash';
import {useSession} from '../store/session';
import {Frame} from './frame/Frame';

/** Signing in keeps the address, so a link or an ended session resumes its page. */
export function SessionGuard() {
  const token = useSession(state => state.token);
  return token ? (
    <Suspense key={token} fallback={<Splash />}>
      <Frame />
    </Suspense>
  ) : (
    <SignInPage />
  );
}
