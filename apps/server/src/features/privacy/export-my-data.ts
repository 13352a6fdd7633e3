import type { ExportedFile } from '@runclub/contract/exported-file';
import type { CallerContext } from '../../context';
import { addPhotoUrls, selectPhotoVisibility } from '../wall/photo-urls';
import { selectPersonalData } from './personal-data';

async function listPhotoLinks(context: CallerContext): Promise<object[]> {
  const photos = await context.db
    .selectFrom('photos')
    .select(['id', 'post_id', 'width', 'height', selectPhotoVisibility().as('visibility')])
    .where('owner_id', '=', context.caller.id)
    .execute();
  return photos.map((photo) => ({
    post_id: photo.post_id,
    url: context.settings.publicUrl + addPhotoUrls(context, photo, photo.visibility).url,
  }));
}

export async function exportMyData(context: CallerContext): Promise<ExportedFile> {
  const rowsByTable: Record<string, object[]> = {};
  // One query at a time, so that a download occupies a single connection.
  for (const [table, query] of Object.entries(selectPersonalData(context))) {
    rowsByTable[table] = await query.execute();
  }
  rowsByTable.photos = await listPhotoLinks(context);
  return {
    name: `my-data-${context.today}.json`,
    mimeType: 'application/json',
    encoding: 'utf8',
    content: JSON.stringify(rowsByTable, null, 2),
  };
}
