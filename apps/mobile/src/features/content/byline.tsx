import type { Content } from '@runclub/contract/content';
import type { ReactNode } from 'react';
import { useToday } from '../../backend/use-club-clock';
import { Avatar } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { formatNearbyDay } from './nearby-day';

export function Byline({
  content,
  trailing,
}: {
  content: Content;
  trailing?: ReactNode;
}): ReactNode {
  const { author, date, time } = content;
  const today = useToday();
  return (
    <Row gap="md">
      <Avatar name={author.name} />
      <Column fill>
        <Text variant="row" numberOfLines={2}>
          {author.name}
        </Text>
        <Text variant="detail" color="muted">
          {author.isCoach && (
            <Text variant="label" color="accent">
              Coach ·{' '}
            </Text>
          )}
          {formatNearbyDay(date, today)} {time}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
