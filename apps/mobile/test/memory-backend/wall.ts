import { addContent, listContents } from './content';
import type { MemoryFunctions, Store } from './store';

function createPhoto(id: string) {
  return {
    id,
    url: `/${id}-full.jpg`,
    previewUrl: `/${id}-preview.jpg`,
    width: 1600,
    height: 1200,
  };
}

export function createWallFunctions(store: Store): MemoryFunctions {
  return {
    wall() {
      const posts = listContents(store, 'post').map((post) => {
        const comments = listContents(store, 'comment', post.id);
        return { ...post, commentCount: comments.length, latestComment: comments.at(-1) ?? null };
      });
      return { posts: posts.reverse(), nextCursor: null };
    },
    getPost: ({ postId }) => ({
      post: listContents(store, 'post').find((post) => post.id === postId),
      comments: listContents(store, 'comment', postId),
    }),
    createPost: ({ text, photoIds = [] }) =>
      addContent(store, { type: 'post', text, photos: photoIds.map(createPhoto) }),
    addComment: ({ postId, text }) =>
      addContent(store, { type: 'comment', text, parentId: postId }),
  };
}
