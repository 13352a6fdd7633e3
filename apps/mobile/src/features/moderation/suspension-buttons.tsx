import { type ReactNode, useState } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { TextField } from '../../forms/fields';
import { SubmitButton } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Button, type ButtonProps } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface UserProps {
  userId: string;
  name: string;
}

function SuspendSheet({ userId, name, onClose }: UserProps & { onClose: () => void }): ReactNode {
  const form = useBackendForm('suspendUser', {
    defaultValues: { userId, reason: '' },
    successMessage: `${name} is suspended`,
    onSuccess: onClose,
  });
  const { control } = form;
  return (
    <Sheet title={`Suspend ${name}?`} onClose={onClose}>
      <Text color="muted">They can still read, but can’t post or book until it is lifted.</Text>
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint="They will see this."
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Suspend" variant="danger" />
    </Sheet>
  );
}

export function SuspendButton({
  variant,
  ...user
}: UserProps & Pick<ButtonProps, 'variant'>): ReactNode {
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Button variant={variant} label="Suspend user" onPress={() => setSheetOpen(true)} />
      {isSheetOpen && <SuspendSheet {...user} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

export function LiftSuspensionButton({
  userId,
  name,
  disabledReason,
}: UserProps & Pick<ButtonProps, 'disabledReason'>): ReactNode {
  const dialog = useDialog();
  const lift = useBackendMutation('liftSuspension', { successMessage: 'Suspension lifted' });

  async function confirmLift(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Lift ${name}’s suspension?`,
      message: 'They can post and book again at once.',
      confirmLabel: 'Lift suspension',
      variant: 'primary',
    });
    if (isConfirmed) lift.mutate({ userId });
  }

  return (
    <Button
      label="Lift suspension"
      isBusy={lift.isPending}
      disabledReason={disabledReason}
      onPress={confirmLift}
    />
  );
}
