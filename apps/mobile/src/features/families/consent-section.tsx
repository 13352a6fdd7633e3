import { useNavigation } from '@react-navigation/native';
import type { Child, ConsentText } from '@runclub/contract/features/families';
import { formatShortDate } from '@runclub/domain/date-format';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Section } from '../../ui/section';
import { ConsentTextCard } from './consent-text-card';

function describeConsent({ name, isPrimary, consent }: Child): string {
  const acceptance = `You accepted version ${consent.version} on ${formatShortDate(consent.acceptedOn)}.`;
  switch (consent.status) {
    case 'current':
      return acceptance;
    case 'outdated':
      return `${acceptance} The club has changed the text since.`;
    case 'withdrawn':
      return isPrimary
        ? `Consent was withdrawn, so ${name} can’t be booked.`
        : `${name} can’t be booked until the first guardian gives consent again.`;
  }
}

function WithdrawButton({ child }: { child: Child }): ReactNode {
  const dialog = useDialog();
  const withdrawal = useBackendMutation('withdrawConsent', { successMessage: 'Consent withdrawn' });

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Withdraw consent for ${child.name}?`,
      message: child.isPrimary
        ? 'Their future bookings are cancelled, and they can’t take part until you give consent again. Their history is kept.'
        : 'You stop being their guardian in the app, and no longer see them. The first guardian’s consent still stands.',
      confirmLabel: 'Withdraw consent',
    });
    if (isConfirmed) withdrawal.mutate({ athleteId: child.id });
  }

  return (
    <Button
      label="Withdraw consent"
      variant="danger"
      onPress={confirmWithdrawal}
      isBusy={withdrawal.isPending}
    />
  );
}

function DeleteButton({ child }: { child: Child }): ReactNode {
  const dialog = useDialog();
  const deletion = useBackendMutation('deleteAthlete', { successMessage: 'Athlete deleted' });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Delete ${child.name}?`,
      message:
        'Their details, results and consent records are erased for every guardian. The club keeps attendance counts without a name. This can’t be undone.',
      confirmLabel: 'Delete athlete',
    });
    if (isConfirmed) deletion.mutate({ athleteId: child.id });
  }

  return (
    <Button
      label="Delete athlete"
      variant="danger"
      onPress={confirmDeletion}
      isBusy={deletion.isPending}
    />
  );
}

export function ConsentSection({
  child,
  consentText,
}: {
  child: Child;
  consentText: ConsentText;
}): ReactNode {
  const navigation = useNavigation();
  const { status } = child.consent;
  const isCurrent = status === 'current';
  const isOwnWithdrawal = status === 'withdrawn' && child.isPrimary;

  return (
    <Section title="Consent">
      <Banner
        tone={isCurrent ? 'success' : 'warning'}
        icon={isCurrent ? CircleCheck : CircleAlert}
        message={describeConsent(child)}
      />
      {isCurrent && <ConsentTextCard consentText={consentText} />}
      {(status === 'outdated' || isOwnWithdrawal) && (
        <Button
          label="Review the consent text"
          variant="primary"
          onPress={() => navigation.navigate('ChildConsent', { athleteId: child.id })}
        />
      )}
      {isOwnWithdrawal ? <DeleteButton child={child} /> : <WithdrawButton child={child} />}
    </Section>
  );
}
