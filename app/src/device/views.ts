import type {PaymentReturn} from '@douz/domain/contracts/orders';
import type {CalendarDate} from '@douz/domain/rules/calendar';
import type {CachedFile} from './storage';

/** The processor's page. It fills its parent; a new `key` loads it afresh. */
export interface HostedPageProps {
  url: string;
  label: string;
  onLoad: () => void;
  onError: () => void;
  /** The payer reached our return page. Only the order says if it is paid. */
  onReturn: (outcome: PaymentReturn) => void;
}

/** A PDF to scroll and zoom. It fills its parent. */
export interface PdfViewProps {
  file: CachedFile;
  label: string;
  onError: () => void;
}

/** A dialog, open for as long as it is mounted. */
export interface DateDialogProps {
  label: string;
  /** The date that it opens on. */
  value: CalendarDate;
  earliest: CalendarDate;
  latest: CalendarDate;
  onPick: (date: CalendarDate) => void;
  onCancel: () => void;
}
