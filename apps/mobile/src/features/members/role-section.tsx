import type { MemberDetail } from '@runclub/contract/features/members';
import { type Role, ROLE_LABELS } from '@runclub/domain/permissions';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Chips } from '../../ui/chips';
import { useDialog } from '../../ui/dialog';
import { Field } from '../../ui/field';
import { listOptions } from '../../ui/option';
import { Section } from '../../ui/section';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  member: 'A member books, trains and posts, and has no coach or admin tools.',
  coach: 'A coach runs practices, builds workouts, moderates, and sees children’s details.',
  admin: 'An admin is a coach who also manages members, roles and prices.',
};

export function RoleSection({ member }: { member: MemberDetail }): ReactNode {
  const dialog = useDialog();
  const isOwnAccount = useAccount().id === member.id;
  const update = useBackendMutation('setMemberRole', { successMessage: 'Role changed' });

  async function confirmRole(role: Role): Promise<void> {
    if (role === member.role) return;
    const isConfirmed = await dialog.confirm({
      title: isOwnAccount ? 'Give up your admin role?' : `Change ${member.name}’s role?`,
      message: ROLE_DESCRIPTIONS[role],
      confirmLabel: `Change to ${ROLE_LABELS[role]}`,
      variant: isOwnAccount ? 'danger' : 'primary',
    });
    if (isConfirmed) update.mutate({ memberId: member.id, role });
  }

  return (
    <Section title="Role">
      <Field hint={ROLE_DESCRIPTIONS[member.role]}>
        <Chips
          label="Role"
          options={listOptions(ROLE_LABELS)}
          value={member.role}
          onChange={(role) => void confirmRole(role)}
        />
      </Field>
    </Section>
  );
}
