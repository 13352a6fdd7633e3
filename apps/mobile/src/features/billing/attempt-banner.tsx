import type { PaymentAttempt } from '@runclub/contract/features/billing';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';

export function AttemptBanner({ attempt }: { attempt: PaymentAttempt }): ReactNode {
  const subject = attempt.kind === 'methodUpdate' ? 'The payment method update' : 'The payment';
  switch (attempt.status) {
    case 'open':
      return <Banner icon={Hourglass} message={`${subject} isn’t finished yet.`} />;
    case 'processing':
      return <Banner icon={Hourglass} message={`${subject} is waiting for the bank.`} />;
    case 'refused':
      return (
        <Banner
          tone="warning"
          icon={CircleAlert}
          message={`${subject} wasn’t completed. Nothing was charged.`}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={`${subject} didn’t go through. Nothing was charged.`}
        />
      );
  }
}
