/** The outside world, as interfaces. An entry point hands in the implementations. */
import type { PaymentProvider } from './features/billing/payment-provider';
import type { PushSender } from './features/notices/push-sender';

export interface Clock {
  getNow(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  /** Plain text, so that users' text needs no escaping. */
  text: string;
}

/** The mail server refused the message for good; a retry would fail too. */
export class UndeliverableMailError extends Error {}

export interface Mailer {
  /** Rejects with UndeliverableMailError, or with any other error if a retry may succeed. */
  send(mail: Mail): Promise<void>;
}

export interface Ports {
  clock: Clock;
  mailer: Mailer;
  /** Null if the club takes no payments in the app. */
  payments: PaymentProvider | null;
  /** Null if push is not configured. */
  push: PushSender | null;
}
