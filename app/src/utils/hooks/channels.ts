import {useNetwork} from './network';

/** Whether this network can send codes by SMS as well as by e-mail. */
export function useHasSms(): boolean {
  return useNetwork().data?.channels.includes('sms') ?? false;
}
