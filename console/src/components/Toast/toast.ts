import {SECOND} from '@douz/domain/rules/time';
import {UNSTABLE_ToastQueue as ToastQueue} from 'react-aria-components';

export const toasts = new ToastQueue<{
  text: string;
  tone: 'success' | 'danger';
}>({maxVisibleToasts: 3});

export const toast = {
  success(text: string): void {
    toasts.add({text, tone: 'success'}, {timeout: 5 * SECOND});
  },
  error(text: string): void {
    toasts.add({text, tone: 'danger'}, {timeout: 10 * SECOND});
  },
};
