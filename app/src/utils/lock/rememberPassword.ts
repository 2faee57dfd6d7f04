import {noop} from '@tanstack/react-query';
import {getDevice} from '../../device/DeviceProvider';
import {useSession} from '../../store/session';
import {saveVerifier} from './verifier';

/**
 * Call it when the server has accepted a password. It works in the background,
 * and if it fails the lock asks the server instead.
 */
export function rememberPassword(password: string): void {
  const {token} = useSession.getState();
  const isSameSession = () =>
    token !== null && useSession.getState().token === token;
  saveVerifier(getDevice(), password, isSameSession).catch(noop);
}
