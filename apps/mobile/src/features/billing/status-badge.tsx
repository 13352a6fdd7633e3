import { MEMBERSHIP_STATUS_LABELS, type MembershipStatus } from '@runclub/domain/membership';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/theme';

const STATUS_TONES: Record<MembershipStatus, Tone> = {
  trial: 'accent',
  active: 'success',
  pastDue: 'danger',
  paused: 'warning',
  cancelled: 'muted',
  expired: 'muted',
};

export function StatusBadge({ status }: { status: MembershipStatus }): ReactNode {
  return <Badge label={MEMBERSHIP_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
