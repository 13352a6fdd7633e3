import { useNavigation } from '@react-navigation/native';
import type { BookingOption } from '@runclub/contract/features/practices';
import type { BookingRefusal } from '@runclub/domain/booking';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';

interface Remedy {
  label: string;
  screen: 'Family' | 'Membership';
}

const REMEDIES: Record<string, Remedy> = {
  consentRequired: { label: 'Give consent in Family', screen: 'Family' },
  paymentDue: { label: 'Pay in Membership', screen: 'Membership' },
  membershipInactive: { label: 'Open Membership', screen: 'Membership' },
  planExcludesAdult: { label: 'Open Membership', screen: 'Membership' },
  trialEnded: { label: 'Become a member', screen: 'Membership' },
} satisfies Partial<Record<BookingRefusal['code'], Remedy>>;

export function findRemedy({ refusal }: BookingOption): Remedy | undefined {
  return refusal ? REMEDIES[refusal.code] : undefined;
}

/** Opens the screen on which the user can resolve the first refusal that has a remedy. */
export function RemedyButton({ options }: { options: BookingOption[] }): ReactNode {
  const navigation = useNavigation();
  const remedy = options.map(findRemedy).find(Boolean);
  if (!remedy) return null;
  return (
    <Button
      label={remedy.label}
      variant="plain"
      onPress={() => navigation.navigate(remedy.screen)}
    />
  );
}
