import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ModerationCard } from './moderation-card';
import { ReviewButton } from './review-button';
import { SuspendButton } from './suspension-buttons';

export function ModerationQueue(): ReactNode {
  const query = useBackendQuery('getModerationQueue', {});
  const { items = [], openCount = 0 } = query.data ?? {};

  return (
    <Screen query={query} skeletonHeights={[280, 280]}>
      {query.data && openCount === 0 && (
        <EmptyState
          icon={ShieldCheck}
          message="Nothing to review. You’ll be told of new reports."
        />
      )}
      {items.map((item) => (
        <ModerationCard key={item.id} item={item}>
          <Row align="flex-start">
            {item.visibility !== 'deleted' && (
              <Column fill>
                <ReviewButton item={item} decision="hide" />
              </Column>
            )}
            <Column fill>
              <ReviewButton item={item} decision="dismiss" />
            </Column>
          </Row>
          {item.canSuspend && (
            <SuspendButton variant="plain" userId={item.author.id} name={item.author.name} />
          )}
        </ModerationCard>
      ))}
      {openCount > items.length && (
        <Text color="muted" align="center">
          {openCount - items.length} more will appear as you review these.
        </Text>
      )}
    </Screen>
  );
}
