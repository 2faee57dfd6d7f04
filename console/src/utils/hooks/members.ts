import type {MemberCorrection} from '@douz/domain/contracts/members';
import {useMutation, useQuery} from '@tanstack/react-query';
import * as service from '../../services/members';
import {shrinkPhoto} from '../helpers/photos';
import {usePeopleSearch} from './search';

export const useMemberSearch = (typed: string) =>
  usePeopleSearch('members', service.searchMembers, typed);

export const useMember = (id: string) =>
  useQuery({queryKey: ['members', id], queryFn: () => service.fetchMember(id)});

export const useCorrectMember = (id: string) =>
  useMutation({
    mutationFn: (correction: MemberCorrection) =>
      service.correctMember(id, correction),
  });

export const useSetMemberPhoto = (id: string) =>
  useMutation({
    mutationFn: async (file: Blob) =>
      service.setMemberPhoto(id, await shrinkPhoto(file)),
  });

export const useRemoveMemberPhoto = () =>
  useMutation({mutationFn: service.removeMemberPhoto});
