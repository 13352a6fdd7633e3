import { readdir } from 'node:fs/promises';
import { PHOTOS_PATH } from '@runclub/contract/features/wall';
import { describe, expect } from 'vitest';
import { purgePhotosJob } from '../../src/features/wall/erase-photos';
import {
  createImage,
  createSidewaysPhoto,
  downloadPhoto,
  inspectImage,
  listWallTexts,
  uploadPhoto,
} from '../support/community';
import { test } from '../support/fixtures';

async function listPhotoFiles(club) {
  const paths = await readdir(club.settings.mediaDirectory, { recursive: true });
  return paths.filter((path) => path.endsWith('.jpg'));
}

async function uploadAndInspect(club, file: Buffer) {
  const photo = await uploadPhoto(club, await club.addUser(), file);
  return inspectImage(await downloadPhoto(club, photo.url));
}

/** Returns the coach who hid it. */
async function hidePost(club, targetId: string) {
  const coach = await club.addUser({ role: 'coach' });
  await coach.call('reviewContent', { targetType: 'post', targetId, decision: 'hide' });
  return coach;
}

async function postPhoto(club) {
  const user = await club.addUser();
  const photo = await uploadPhoto(club, user);
  const { id } = await user.call('createPost', { text: '', photoIds: [photo.id] });
  return { user, photo, postId: id };
}

describe('an upload', () => {
  test('a sideways photo with GPS data comes back upright and without it', async ({ club }) => {
    const file = await createSidewaysPhoto(80);
    expect(await inspectImage(file)).toMatchObject({ exif: expect.any(Buffer), isTopRed: false });
    expect(await uploadAndInspect(club, file)).toEqual({
      width: 40,
      height: 80,
      exif: undefined,
      isTopRed: true,
    });
  });

  test.for(['jpeg', 'png', 'webp'] as const)(
    'a %s is shrunk to a long edge of 1,600 px',
    async (format, { club }) => {
      const file = await createImage(100, 3200).toFormat(format).toBuffer();
      expect(await uploadAndInspect(club, file)).toMatchObject({ width: 50, height: 1600 });
    },
  );

  test.for([
    ['text', () => Buffer.from('not a photo')],
    ['empty', () => Buffer.alloc(0)],
    ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['GIF', () => createImage().gif().toBuffer()],
    ['TIFF', () => createImage().tiff().toBuffer()],
  ] as const)('a file that is %s is refused', async ([, createFile], { club }) => {
    await expect(uploadAndInspect(club, await createFile())).rejects.toMatchObject({
      fields: { file: 'Choose a JPEG, PNG or WebP photo' },
    });
  });

  test('a truncated photo is refused', async ({ club }) => {
    const file = await createImage(400, 400).jpeg().toBuffer();
    await expect(uploadAndInspect(club, file.subarray(0, file.length / 2))).rejects.toMatchObject({
      fields: { file: 'This photo is damaged. Choose another one.' },
    });
  });

  test('a file over 10 MB is refused', async ({ club }) => {
    await expect(uploadAndInspect(club, Buffer.alloc(11 * 1024 * 1024))).rejects.toMatchObject({
      status: 413,
      message: 'Choose a photo of at most 10 MB',
    });
  });

  test('huge dimensions are refused from the header alone', async ({ club }) => {
    const file = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = file.indexOf('ffc0', 0, 'hex');
    file.writeUInt16BE(60_000, frameHeaderOffset + 5);
    file.writeUInt16BE(60_000, frameHeaderOffset + 7);

    await expect(uploadAndInspect(club, file)).rejects.toMatchObject({
      fields: { file: 'Choose a photo of at most 50 megapixels' },
    });
  });

  test.for([
    ['JSON', 'application/json', '{}'],
    ['a form without a boundary', 'multipart/form-data', 'x'],
    ['a form without a file', 'multipart/form-data; boundary=b', '--b--\r\n'],
    [
      'a truncated form',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
    ],
  ])('a body that is %s gets a 400', async ([, contentType, body], { club }) => {
    const { token } = await club.addUser();
    const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
    const response = await fetch(club.url + PHOTOS_PATH, { method: 'POST', headers, body });
    expect(response.status).toBe(400);
  });

  test('a signed-out client is refused', async ({ club }) => {
    await expect(uploadPhoto(club, club.signedOut)).rejects.toMatchObject({ status: 401 });
  });

  test('a suspended user is refused', async ({ club }) => {
    const user = await club.addUser();
    await club.suspendUser(user);
    await expect(uploadPhoto(club, user)).rejects.toMatchObject({ status: 403 });
  });

  test('a user with 40 unposted photos is refused', async ({ club }) => {
    const user = await club.addUser();
    const row = { owner_id: user.id, width: 1, height: 1, created_at: club.clock.getNow() };
    await club.db.insertInto('photos').values(Array(40).fill(row)).execute();
    await expect(uploadPhoto(club, user)).rejects.toMatchObject({ status: 429 });
  });
});

describe('a post', () => {
  async function uploadPhotos(club, user, count: number) {
    const photos = await Promise.all(Array.from({ length: count }, () => uploadPhoto(club, user)));
    return photos.map((photo) => photo.id);
  }

  test('keeps its four photos in order, also after a retry', async ({ club }) => {
    const user = await club.addUser();
    const input = { text: '', photoIds: await uploadPhotos(club, user, 4), requestId: 'draft' };
    await user.call('createPost', input);
    await user.call('createPost', input);
    expect((await user.call('wall')).posts).toMatchObject([
      { photos: input.photoIds.map((id) => ({ id })) },
    ]);
  });

  test('cannot have five photos', async ({ club }) => {
    const user = await club.addUser();
    const photoIds = await uploadPhotos(club, user, 5);
    await expect(user.call('createPost', { text: '', photoIds })).rejects.toMatchObject({
      fields: { photoIds: 'Add at most 4 photos' },
    });
  });

  test('cannot take another user’s upload', async ({ club }) => {
    const user = await club.addUser();
    const photoIds = await uploadPhotos(club, await club.addUser(), 1);
    await expect(user.call('createPost', { text: 'Mine', photoIds })).rejects.toMatchObject({
      code: 'photoUnavailable',
    });
    expect(await listWallTexts(user)).toEqual([]);
  });

  test('cannot take the photo of another post', async ({ club }) => {
    const { user, photo } = await postPhoto(club);
    await expect(user.call('createPost', { text: '', photoIds: [photo.id] })).rejects.toMatchObject(
      { code: 'photoUnavailable' },
    );
  });
});

describe('a photo’s address', () => {
  test('stays the same within an hour', async ({ club }) => {
    const { user, photo } = await postPhoto(club);
    club.clock.advance({ minutes: 59 });
    expect((await user.call('wall')).posts[0].photos).toEqual([photo]);
  });

  test('may be cached privately until it expires', async ({ club }) => {
    const { photo } = await postPhoto(club);
    club.clock.advance({ minutes: 90 });
    const { headers } = await fetch(club.url + photo.previewUrl);
    expect(headers.get('cache-control')).toBe('private, max-age=1800, immutable');
  });

  test('expires within two hours', async ({ club }) => {
    const { photo } = await postPhoto(club);
    club.clock.advance({ hours: 2 });
    expect((await fetch(club.url + photo.url)).status).toBe(404);
  });

  test('stops working when a coach hides the post', async ({ club }) => {
    const { photo, postId } = await postPhoto(club);
    await hidePost(club, postId);
    expect((await fetch(club.url + photo.url)).status).toBe(404);
  });

  test('is issued anew to the coach who reviews a hidden post', async ({ club }) => {
    const coach = await hidePost(club, (await postPhoto(club)).postId);
    const { items } = await coach.call('listHiddenContent');
    expect((await fetch(club.url + items[0].photos[0].url)).status).toBe(200);
  });

  test.for([
    ['expiry', /photos\/\d/, 'photos/9'],
    ['signature', /(photos\/\d+\/)./, '$1'],
    ['file name', 'full.jpg', 'preview.jpg'],
  ] as const)('is void with a changed %s', async ([, pattern, replacement], { club }) => {
    const { photo } = await postPhoto(club);
    expect((await fetch(club.url + photo.url.replace(pattern, replacement))).status).toBe(404);
  });
});

describe('the purge', () => {
  test('removes an upload that was not posted within a day', async ({ club }) => {
    await uploadPhoto(club, await club.addUser());
    club.clock.advance({ hours: 25 });
    await purgePhotosJob.run(club.getContext());
    expect(await listPhotoFiles(club)).toEqual([]);
  });

  test('keeps posted photos and recent uploads', async ({ club }) => {
    const { user } = await postPhoto(club);
    club.clock.advance({ days: 2 });
    await uploadPhoto(club, user);
    await purgePhotosJob.run(club.getContext());
    expect(await listPhotoFiles(club)).toHaveLength(4);
  });

  test('removes the files of a deleted post', async ({ club }) => {
    const { user, photo, postId } = await postPhoto(club);
    await user.call('deleteContent', { targetType: 'post', targetId: postId });
    await club.runQueuedJobs();
    expect(await listPhotoFiles(club)).toEqual([]);
    expect((await fetch(club.url + photo.url)).status).toBe(404);
  });

  test('removes the posted and unposted files of a deleted account', async ({ club }) => {
    const { user } = await postPhoto(club);
    await uploadPhoto(club, user);
    await user.call('deleteAccount');
    await club.runQueuedJobs();
    expect(await listPhotoFiles(club)).toEqual([]);
  });
});
