import type { ModerationItem } from '@runclub/contract/features/moderation';
import { getCommunity, type MemoryContent, OTHER_AUTHOR } from './content';
import type { MemoryFunctions, Store } from './store';

export function createModerationFunctions(store: Store): MemoryFunctions {
  const suspensionReasons = new Map<string, string>();
  const { name } = OTHER_AUTHOR;

  function findContent(id: string) {
    return getCommunity(store).contents.find((content) => content.id === id);
  }

  function listItems(isListed: (content: MemoryContent) => boolean): ModerationItem[] {
    return getCommunity(store)
      .contents.filter(isListed)
      .map((content) => ({
        ...content,
        rosterName: content.author.name,
        practiceTitle: store.practices[0].title,
        isAuthorSuspended: suspensionReasons.has(content.author.id),
        canSuspend: !suspensionReasons.has(content.author.id),
        canReview: true,
      }));
  }

  return {
    deleteContent({ targetId }) {
      const community = getCommunity(store);
      community.contents = community.contents.filter((content) => content.id !== targetId);
    },
    report: ({ targetId, reason }) => void findContent(targetId).reasons.push(reason),
    block: ({ userId }) => void getCommunity(store).blockedIds.add(userId),
    unblock: ({ userId }) => void getCommunity(store).blockedIds.delete(userId),
    listBlockedUsers: () => ({
      users: [...getCommunity(store).blockedIds].map((id) => ({ id, name })),
    }),
    getModerationQueue() {
      const items = listItems((content) => content.reasons.length > 0);
      return { items, openCount: items.length };
    },
    listHiddenContent: () => ({ items: listItems((content) => content.visibility === 'hidden') }),
    reviewContent({ targetId, decision }) {
      const visibility = decision === 'hide' ? 'hidden' : 'visible';
      Object.assign(findContent(targetId), { visibility, reasons: [] });
    },
    suspendUser: ({ userId, reason }) => void suspensionReasons.set(userId, reason),
    liftSuspension: ({ userId }) => void suspensionReasons.delete(userId),
    listSuspensions: () => ({
      suspensions: [...suspensionReasons].map(([userId, reason]) => ({
        userId,
        name,
        reason,
        canLift: true,
      })),
    }),
  };
}
