import type {StaffMember, StaffSession} from '@douz/domain/contracts/staff';
import type {Language} from '@douz/domain/contracts/values';
import {useMutation, useQuery, useSuspenseQuery} from '@tanstack/react-query';
import * as service from '../../services/session';
import {adoptLanguage, usePreferences} from '../../store/preferences';
import {endSession, startSession, useSession} from '../../store/session';
import {meQuery} from '../query/frame';

const meta = {changesNothing: true};

export function useMe(): StaffMember {
  return useSuspenseQuery(meQuery).data;
}

export function useChooseLanguage(): (language: Language) => void {
  const save = useMutation({mutationFn: service.saveSettings, meta});
  return language => {
    const {token} = useSession.getState();
    usePreferences.setState({language, languageIsUnsaved: !token});
    if (token) {
      save.mutate({language});
    }
  };
}

function useEntry<Proof>(mutationFn: (proof: Proof) => Promise<StaffSession>) {
  const chooseLanguage = useChooseLanguage();
  return useMutation({
    mutationFn,
    meta,
    onSuccess({token, staff}) {
      adoptLanguage(staff.language);
      startSession(token);
      const {language, languageIsUnsaved} = usePreferences.getState();
      if (languageIsUnsaved) {
        chooseLanguage(language);
      }
    },
  });
}

export const useSignIn = () => useEntry(service.signIn);

export const useChoosePassword = () => useEntry(service.choosePassword);

/** Ends the session here at once, whether or not the server can be told. */
export function useSignOut(): () => void {
  const {mutate} = useMutation({
    meta,
    mutationFn() {
      const told = service.signOut();
      endSession('signed_out');
      return told;
    },
  });
  return () => mutate();
}

export const useChangePassword = () =>
  useMutation({mutationFn: service.changePassword});

export const useAskForLink = () =>
  useMutation({mutationFn: service.askForLink, meta});

export function useLinkHolder(secret: string) {
  return useQuery({
    queryKey: ['link-holder', secret],
    queryFn: () => service.fetchLinkHolder({secret}),
    staleTime: 'static',
  });
}
