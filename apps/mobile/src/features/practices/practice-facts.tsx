import type { PracticeSummary } from '@runclub/contract/features/practices';
import { formatRelativeDay } from '@runclub/domain/date-format';
import { PROGRAM_LABELS } from '@runclub/domain/practice';
import { formatCount } from '@runclub/domain/text';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useToday } from '../../backend/use-club-clock';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { Text } from '../../ui/text';
import { formatTimeZone, getSpotsTone } from './practice-text';

interface PracticeFactsProps {
  practice: PracticeSummary;
  waitlistCount: number;
}

function Spots({ practice, waitlistCount }: PracticeFactsProps): ReactNode {
  const { capacity, spotsLeft } = practice;
  const tone = getSpotsTone(practice);
  return (
    <Column gap="sm">
      <Meter label="Spots taken" value={capacity - spotsLeft} max={capacity} />
      <Row justify="space-between" wrap>
        <Text variant="label" color={tone === 'muted' ? 'text' : tone}>
          {spotsLeft === 0 ? 'No spots left' : `${formatCount(spotsLeft, 'spot')} left`}
        </Text>
        <Text variant="detail" color="muted" tabular>
          {capacity - spotsLeft} of {capacity} taken
          {waitlistCount > 0 && ` · ${waitlistCount} waiting`}
        </Text>
      </Row>
    </Column>
  );
}

export function PracticeFacts({ practice, waitlistCount }: PracticeFactsProps): ReactNode {
  const { club } = useAccount();
  const today = useToday();
  return (
    <>
      <Column>
        <Text variant="title" role="heading">
          {practice.title}
        </Text>
        <Text color="muted">{PROGRAM_LABELS[practice.program]} practice</Text>
      </Column>
      {practice.cancelled && <Banner tone="danger" message="This practice was cancelled." />}
      <Card gap="lg">
        <Column gap="xs">
          <Text variant="row" color="accent">
            {formatRelativeDay(practice.date, today)}
          </Text>
          <Row align="baseline" wrap>
            <Text variant="hero" tabular>
              {practice.time}
            </Text>
            <Text variant="detail" color="muted">
              {formatTimeZone(club.timeZone)} · {practice.durationMin} min
            </Text>
          </Row>
        </Column>
        {!practice.cancelled && <Spots practice={practice} waitlistCount={waitlistCount} />}
      </Card>
    </>
  );
}
