import type {Beneficiary} from '@douz/domain/contracts/beneficiaries';
import {
  queryOptions,
  skipToken,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import type {Services} from '../../services/backend';
import {keys} from '../query/keys';
import {putInList, refresh} from '../query/refresh';
import {useServices} from './services';

export function useBeneficiaries() {
  const {beneficiaries} = useServices();
  return useQuery({queryKey: keys.beneficiaries, queryFn: beneficiaries.list});
}

export function useHolder(): Beneficiary | undefined {
  return useBeneficiaries().data?.find(({relation}) => relation === 'self');
}

function photoQuery({beneficiaries}: Services, url?: string | null) {
  return queryOptions({
    queryKey: [...keys.photos, url],
    queryFn: url ? () => beneficiaries.photoDataUri(url) : skipToken,
    // A new photo has a new address.
    staleTime: Infinity,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
  });
}

/** A person's photo as a data URI, once it is on the phone. */
export function usePhoto(photoUrl?: string | null): string | undefined {
  return useQuery(photoQuery(useServices(), photoUrl)).data;
}

export function useFamilyPhotos(): void {
  const services = useServices();
  const {data: family = []} = useBeneficiaries();
  useQueries({
    queries: family.flatMap(({photoUrl}) =>
      photoUrl ? [photoQuery(services, photoUrl)] : [],
    ),
  });
}

function dropUnusedPhotos(client: QueryClient): void {
  const family = client.getQueryData<Beneficiary[]>(keys.beneficiaries) ?? [];
  client.removeQueries({
    queryKey: keys.photos,
    predicate: ({queryKey}) =>
      !family.some(person => queryKey.includes(person.photoUrl)),
  });
}

function usePersonMutation<Input>(
  save: (input: Input) => Promise<Beneficiary>,
) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: save,
    onSuccess(person) {
      putInList(client, keys.beneficiaries, person);
      dropUnusedPhotos(client);
      refresh(client, keys.beneficiaries, keys.account, keys.subscriptions);
    },
  });
}

export function useAddBeneficiary() {
  return usePersonMutation(useServices().beneficiaries.add);
}

export function useChangeBeneficiary() {
  return usePersonMutation(useServices().beneficiaries.change);
}

export function useSetPhoto() {
  return usePersonMutation(useServices().beneficiaries.setPhoto);
}

export function useRemovePhoto() {
  return usePersonMutation(useServices().beneficiaries.removePhoto);
}

export function useRemoveBeneficiary() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: useServices().beneficiaries.remove,
    onSuccess(_, id) {
      client.setQueryData<Beneficiary[]>(keys.beneficiaries, family =>
        family?.filter(person => person.id !== id),
      );
      dropUnusedPhotos(client);
      refresh(client, keys.beneficiaries, keys.subscriptions);
    },
  });
}
