export const MAX_POST_PHOTOS = 4;
export const PHOTO_LONG_EDGE_PX = 1600;

/** Returns why a post cannot be published, or null if it can. */
export function checkPostContent(text: string, photoCount: number): string | null {
  return text === '' && photoCount === 0 ? 'Write something or add a photo' : null;
}
