import { formatPace, UNIT_SYMBOLS, type Zone } from '@runclub/domain/paces';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { Text } from '../../ui/text';

interface PaceTextProps {
  fiveKSec: number;
  zone: Zone;
  variant: 'title' | 'row' | 'label';
}

/** `5:30/km`, in the user's unit. */
export function PaceText({ fiveKSec, zone, variant }: PaceTextProps): ReactNode {
  const { paceUnit } = useAccount();
  return (
    <Text variant={variant} tabular>
      {formatPace(fiveKSec, zone, paceUnit)}
      <Text variant="detail" color="muted">
        /{UNIT_SYMBOLS[paceUnit]}
      </Text>
    </Text>
  );
}
