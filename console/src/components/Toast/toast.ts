import {SECOND} from '@douz/domain/rules/time';
import {UNSTABLE_ToastQueue as ToastQueue} from 'react-aria-components';

const TIMEOUTS = {success: 5 * SECOND, danger: 10 * SECOND};
type ToastTone = keyof typeof TIMEOUTS;

export const toasts = new ToastQueue<{text: string; tone: ToastTone}>();

/** Each replaces the last: at a counter's pace they would pile up over the page. */
function show(text: string, tone: ToastTone): void {
  toasts.clear();
  toasts.add({text, tone}, {timeout: TIMEOUTS[tone]});
}

export const toast = {
  success: (text: string) => show(text, 'success'),
  error: (text: string) => show(text, 'danger'),
};
