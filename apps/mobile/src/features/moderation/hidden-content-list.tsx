import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ModerationCard } from './moderation-card';
import { ReviewButton } from './review-button';

export function HiddenContentList(): ReactNode {
  const query = useBackendQuery('listHiddenContent', {});
  const items = query.data?.items;

  return (
    <Screen query={query} skeletonHeights={[220, 220]}>
      {items?.length === 0 && (
        <EmptyState
          icon={EyeOff}
          message="Nothing is hidden. What coaches hide can be restored here."
        />
      )}
      {items?.map((item) => (
        <ModerationCard key={item.id} item={item}>
          <ReviewButton item={item} decision="restore" />
        </ModerationCard>
      ))}
    </Screen>
  );
}
