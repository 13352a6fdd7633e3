import type { Input, Output } from '@runclub/contract';
import { type Exercise, isClipId } from '@runclub/domain/library';
import { type AuthorContext, type Context, runInTransaction } from '../../context';
import { matchAny } from '../../db/expressions';
import { InvalidInput } from '../../http/refusal';
import { saveItem } from './store';

/** Keeps the exercises' uploads from the purge job, and refuses one that it has already removed. */
async function retainUploads({ db, now }: Context, exercises: Exercise[]): Promise<void> {
  const uploads = exercises.flatMap(({ name, videoId }) =>
    videoId === null || isClipId(videoId) ? [] : [{ name, videoId }],
  );
  if (uploads.length === 0) return;

  const retained = await db
    .updateTable('videos')
    .set({ last_used_at: now })
    .where('id', '=', matchAny(uploads.map(({ videoId }) => videoId)))
    .returning('id')
    .execute();
  const missing = uploads.find(({ videoId }) => !retained.some(({ id }) => id === videoId));
  if (missing) throw new InvalidInput({ exercises: `Upload the video for ${missing.name} again` });
}

export function saveRoutine(
  context: AuthorContext,
  { category, title, body, exercises, ...target }: Input<'saveRoutine'>,
): Promise<Output<'saveRoutine'>> {
  return runInTransaction(context, async (transaction) => {
    await retainUploads(transaction, exercises);
    return saveItem(transaction, target, {
      category,
      title,
      body,
      exercises: JSON.stringify(exercises),
    });
  });
}
