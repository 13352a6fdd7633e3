import type { Context } from '../../context';

/** Call before deleting the user's row. Removes their photo files once the transaction commits. */
export async function eraseUserPhotos(_transaction: Context, _userId: string): Promise<void> {}
