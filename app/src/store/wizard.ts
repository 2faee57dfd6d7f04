import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import type {Draft} from '../models/draft';
import {savedAs} from './storage';

/** A card order whose hosted page was opened and has not been left. */
interface PaymentInProgress {
  orderId: string;
}

interface Wizard {
  draft: Draft | null;
  paying: PaymentInProgress | null;
}

const EMPTY: Wizard = {draft: null, paying: null};

// Saved, because the system may kill the app while the payer reads an SMS.
export const useWizard = create<Wizard>()(
  persist(() => EMPTY, savedAs('wizard', EMPTY)),
);

export function forgetWizard(): void {
  useWizard.setState(EMPTY);
}
