import type {
  ClosureDraft,
  NewSlots,
  WeeklyHours,
} from '@douz/domain/contracts/catalogue-drafts';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {toast} from '../../components/Toast/toast';
import * as catalogue from '../../services/catalogue';

export const useOutlines = () =>
  useQuery({queryKey: ['outlines'], queryFn: catalogue.fetchOutlines});

export const useManagedActivities = () =>
  useQuery({
    queryKey: ['managedActivities'],
    queryFn: catalogue.fetchManagedActivities,
  });

export const useManagedPromotions = () =>
  useQuery({
    queryKey: ['managedPromotions'],
    queryFn: catalogue.fetchManagedPromotions,
  });

/** With the activities, which every part of its page names. */
export const useManagedFacility = (id: string) =>
  useQuery({
    queryKey: ['managedFacility', id],
    async queryFn() {
      const [facility, activities] = await Promise.all([
        catalogue.fetchManagedFacility(id),
        catalogue.fetchManagedActivities(),
      ]);
      return {facility, activities};
    },
  });

function useSaving<Draft, Answer>(
  mutationFn: (draft: Draft) => Promise<Answer>,
) {
  const {t} = useTranslation();
  return useMutation({
    mutationFn,
    onSuccess: () => toast.success(t('catalogue.saved')),
  });
}

export const useSaveDraft = <Draft extends object>(list: string, id?: string) =>
  useSaving((draft: Draft) => catalogue.saveDraft(list, id, draft));

export const useSaveHours = (facilityId: string) =>
  useSaving((hours: WeeklyHours) => catalogue.saveHours(facilityId, hours));

export const useAddSlots = (facilityId: string) =>
  useSaving((slots: NewSlots) => catalogue.addSlots(facilityId, slots));

export const useWithdraw = (list: string, id: string) =>
  useMutation({mutationFn: () => catalogue.withdraw(list, id)});

export const useRestore = (list: string, id: string) =>
  useMutation({mutationFn: () => catalogue.restore(list, id)});

export const useAddClosure = (facilityId: string) =>
  useMutation({
    mutationFn: (draft: ClosureDraft) =>
      catalogue.addClosure(facilityId, draft),
  });

export const useLiftClosure = (facilityId: string) =>
  useMutation({
    mutationFn: (id: string) => catalogue.liftClosure(facilityId, id),
  });
