import type {Order} from '@douz/domain/contracts/orders';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import type {Draft} from '../models/draft';
import {afterFailure} from '../models/setbacks';
import {savedAs} from './storage';

interface Wizard {
  draft: Draft | null;
  /** The card order whose outcome the payer has yet to see. */
  payingOrderId: string | null;
  /** By order. The server never sends a code back, and trying again needs it. */
  promoCodes: Partial<Record<string, string>>;
}

const EMPTY: Wizard = {draft: null, payingOrderId: null, promoCodes: {}};

// Saved, because the system may kill the app while the payer reads an SMS.
export const useWizard = create<Wizard>()(
  persist(() => EMPTY, savedAs('wizard', EMPTY)),
);

export function setDraft(draft: Draft | null): void {
  useWizard.setState({draft});
}

export function editDraft(change: Partial<Draft>): void {
  useWizard.setState(({draft}) => ({draft: draft && {...draft, ...change}}));
}

export function noteFailure(error: unknown): void {
  useWizard.setState(({draft}) => ({
    draft: draft && afterFailure(draft, error),
  }));
}

export function noteOrdered(order: Order): void {
  useWizard.setState(({draft, promoCodes}) => ({
    draft: null,
    promoCodes: {...promoCodes, [order.id]: draft?.promoCode},
  }));
}

export function setPayingOrder(payingOrderId: string | null): void {
  useWizard.setState({payingOrderId});
}

export function forgetWizard(): void {
  useWizard.setState(EMPTY);
}
