import type { ModerationItem } from '@runclub/contract/features/moderation';
import type { ReviewDecision } from '@runclub/domain/moderation';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Button } from '../../ui/button';

const DECISION_TEXTS: Record<ReviewDecision, { label: string; successMessage: string }> = {
  hide: { label: 'Hide', successMessage: 'Hidden from the club' },
  dismiss: { label: 'Dismiss', successMessage: 'Reports dismissed' },
  restore: { label: 'Restore', successMessage: 'Visible again' },
};

interface ReviewButtonProps {
  item: ModerationItem;
  decision: ReviewDecision;
}

export function ReviewButton({ item, decision }: ReviewButtonProps): ReactNode {
  const { label, successMessage } = DECISION_TEXTS[decision];
  const review = useBackendMutation('reviewContent', { successMessage });
  return (
    <Button
      label={label}
      variant={decision === 'hide' ? 'danger' : 'secondary'}
      isBusy={review.isPending}
      disabledReason={item.canReview ? undefined : 'Needs another coach'}
      onPress={() => review.mutate({ targetType: item.type, targetId: item.id, decision })}
    />
  );
}
