import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';

/** Takes the place of a composer. */
export function SuspendedBanner(): ReactNode {
  return (
    <Banner
      tone="warning"
      icon={Ban}
      message="Your account is suspended, so you can read but not post."
    />
  );
}
