import type { Author } from '@runclub/contract/content';
import type { Post } from '@runclub/contract/features/wall';
import type { ContentType } from '@runclub/domain/content';
import { createId, type Store } from './store';

export interface MemoryContent extends Post {
  type: ContentType;
  /** The post of a comment, or the practice of a message. */
  parentId?: string;
  reasons: string[];
}

export const OTHER_AUTHOR: Author = { id: createId(700), name: 'Bo Berg', isCoach: false };

const communities = new WeakMap<Store, { contents: MemoryContent[]; blockedIds: Set<string> }>();
let contentCount = 0;

/** The data that the Wall, chat and moderation share, seeded on first use. */
export function getCommunity(store: Store) {
  if (!communities.has(store)) {
    communities.set(store, { contents: [], blockedIds: new Set() });
    const author = OTHER_AUTHOR;
    addContent(store, { type: 'post', author, text: 'Who is racing on Sunday?' });
    addContent(store, {
      type: 'message',
      author,
      text: 'Running late',
      parentId: store.practices[0]?.id,
    });
  }
  return communities.get(store);
}

export function addContent(
  store: Store,
  fields: Pick<MemoryContent, 'type' | 'text'> & Partial<MemoryContent>,
) {
  contentCount += 1;
  const content: MemoryContent = {
    id: createId(7000 + contentCount),
    author: { id: store.account.id, name: store.account.displayName, isCoach: false },
    visibility: 'visible',
    createdAt: store.now,
    date: store.now.slice(0, 10),
    time: '09:00',
    photos: [],
    reasons: [],
    ...fields,
  };
  getCommunity(store).contents.push(content);
  return content;
}

export function listContents(store: Store, type: ContentType, parentId?: string) {
  const { contents, blockedIds } = getCommunity(store);
  return contents
    .filter((content) => content.type === type && content.parentId === parentId)
    .filter(({ author, visibility }) => visibility !== 'hidden' && !blockedIds.has(author.id));
}
