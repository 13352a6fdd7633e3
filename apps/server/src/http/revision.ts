import { Refusal } from './refusal';

const EDIT_CONFLICT = {
  code: 'editConflict',
  message: 'Someone else changed this while you were editing it',
};

/** Call it under the row's lock. An edit without a revision replaces whatever is stored. */
export function assertRevision(storedRevision: number, editedRevision: number | undefined): void {
  if (editedRevision !== undefined && editedRevision !== storedRevision) {
    throw new Refusal(EDIT_CONFLICT);
  }
}
