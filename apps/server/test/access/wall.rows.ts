import { addPost } from '../support/community';
import { type AccessRows, CURRENT_MEMBERS } from './access-row';

const WRITERS = CURRENT_MEMBERS.filter((kind) => kind !== 'suspended');

export default {
  wall: { allowed: CURRENT_MEMBERS, arrange: () => ({}) },
  getPost: {
    allowed: CURRENT_MEMBERS,
    arrange: async (_club, member) => ({ postId: (await addPost(member)).targetId }),
  },
  createPost: { allowed: WRITERS, arrange: () => ({ text: 'Hello' }) },
  addComment: {
    allowed: WRITERS,
    arrange: async (_club, member) => ({ postId: (await addPost(member)).targetId, text: 'Hello' }),
  },
} satisfies AccessRows;
