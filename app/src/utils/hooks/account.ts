import type {Account} from '@douz/domain/contracts/account';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {endSession} from '../../store/session';
import {keys} from '../query/keys';
import {refresh} from '../query/refresh';
import {useServices} from './services';

export function useAccount() {
  return useQuery({
    queryKey: keys.account,
    queryFn: useServices().account.read,
  });
}

function useAccountMutation<Input>(save: (input: Input) => Promise<Account>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: save,
    onSuccess(account) {
      client.setQueryData(keys.account, account);
      // The holder is also one of the beneficiaries.
      refresh(client, keys.account, keys.beneficiaries, keys.subscriptions);
    },
  });
}

export function useChangeAccount() {
  return useAccountMutation(useServices().account.change);
}

export function useChangeContact() {
  return useMutation({mutationFn: useServices().account.changeContact});
}

export function useVerifyContact() {
  return useAccountMutation(useServices().account.verifyContact);
}

export function useChangePassword() {
  return useMutation({mutationFn: useServices().account.changePassword});
}

export function useCheckPassword() {
  return useMutation({mutationFn: useServices().account.checkPassword});
}

export function useExportData() {
  return useMutation({mutationFn: useServices().account.personalData});
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: useServices().account.remove,
    onSuccess: () => endSession('deleted'),
  });
}
