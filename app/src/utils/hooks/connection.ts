import {useMutation} from '@tanstack/react-query';
import {useConnection} from '../../store/connection';
import {useServices} from './services';

/** False with no network, and while the server is unreachable or too slow. */
export function useOnline(): boolean {
  return useConnection(state => state.hasNetwork && state.serverAnswers);
}

/** Asks whether the server is back. If it is, what is on screen is fetched again. */
export function useReconnect() {
  return useMutation({mutationFn: useServices().network.probe});
}
