import type {Identity} from '@douz/domain/rules/people';
import {useEffect, useState} from 'react';
import {useLocation, useNavigate} from 'react-router';
import {chooseFacility} from '../store/preferences';

/** What a member's page brings to the counter, so that it is not typed again. */
interface Handover {
  paymentCode?: string;
  person?: Identity & {id: string; phone?: string | null};
  choice?: {planId: string; slotIds: string[]};
}

export function useGoToCounter() {
  const navigate = useNavigate();
  return (facilityId: string, state: Handover) => {
    chooseFacility(facilityId);
    void navigate(`/counter?tab=${state.person ? 'register' : 'collect'}`, {
      state,
    });
  };
}

/** Taken once, and then wiped from the browser's history. */
export function useHandover(): Handover {
  const {state, search} = useLocation();
  const navigate = useNavigate();
  const [handover] = useState<Handover>(state ?? {});
  useEffect(() => {
    if (state) {
      void navigate({search}, {replace: true});
    }
  }, [state, search, navigate]);
  return handover;
}
