import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { Banner } from '../../ui/banner';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { LiftSuspensionButton, SuspendButton } from './suspension-buttons';

interface SuspensionSectionProps {
  userId: string;
  name: string;
  suspensionReason: string | null;
}

export function SuspensionSection({
  suspensionReason,
  ...user
}: SuspensionSectionProps): ReactNode {
  if (user.userId === useAccount().id) return null;
  return (
    <Section title="Suspension">
      {suspensionReason === null ? (
        <>
          <Text color="muted">A suspended user can read, but can’t post or book.</Text>
          <SuspendButton {...user} />
        </>
      ) : (
        <>
          <Banner tone="danger" icon={Ban} message={`Suspended: ${suspensionReason}`} />
          <LiftSuspensionButton {...user} />
        </>
      )}
    </Section>
  );
}
