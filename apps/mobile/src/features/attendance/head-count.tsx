import type { PracticeSummary } from '@runclub/contract/features/practices';
import { formatRelativeDay } from '@runclub/domain/date-format';
import type { ReactNode } from 'react';
import { useToday } from '../../backend/use-club-clock';
import { Column } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { Text } from '../../ui/text';

export function PracticeCaption({ practice }: { practice: PracticeSummary }): ReactNode {
  const today = useToday();
  return (
    <Column>
      <Text variant="row">{practice.title}</Text>
      <Text variant="detail" color="muted">
        {formatRelativeDay(practice.date, today)} at {practice.time}
      </Text>
    </Column>
  );
}

interface HeadCountProps {
  count: number;
  total: number;
  /** Completes the heading, as in `14 of 18 here`. */
  label: string;
}

export function HeadCount({ count, total, label }: HeadCountProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="hero" role="heading" aria-live="polite" tabular>
        {count}
        <Text variant="section" color="muted" tabular>{` of ${total} ${label}`}</Text>
      </Text>
      <Meter label={`Athletes ${label}`} value={count} max={total} tone="success" />
    </Column>
  );
}
