import { readdir } from 'node:fs/promises';
import { parseResponse } from '@runclub/contract/client';
import { VIDEO_TOO_LARGE_MESSAGE, VIDEOS_PATH } from '@runclub/contract/features/library';
import { CLIP_LABELS, MAX_VIDEO_BYTES } from '@runclub/domain/library';
import { describe, expect } from 'vitest';
import { purgeVideosJob } from '../../src/features/library/purge-videos-job';
import { test } from '../support/fixtures';
import { createRoutineInput, VIDEO_BYTES } from '../support/library';

async function uploadVideo(club, user, bytes = VIDEO_BYTES) {
  const body = new FormData();
  body.append('file', new Blob([bytes], { type: 'video/mp4' }), 'drill.mp4');
  const response = await fetch(club.url + VIDEOS_PATH, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}` },
    body,
  });
  return parseResponse(response.status, await response.text()).videoId;
}

async function getVideoUrl(club, videoId = 'squat') {
  const member = await club.addUser();
  return club.url + (await member.call('getVideoPath', { videoId })).path;
}

async function listStoredVideos(club) {
  const paths = await readdir(club.settings.mediaDirectory, { recursive: true });
  return paths.filter((path) => path.endsWith('.mp4'));
}

describe('uploading', () => {
  test('gives members the coach’s bytes', async ({ club }) => {
    const videoId = await uploadVideo(club, await club.addUser({ role: 'coach' }));
    const response = await fetch(await getVideoUrl(club, videoId));
    expect(VIDEO_BYTES.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  test('is refused to a member', async ({ club }) => {
    await expect(uploadVideo(club, await club.addUser())).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test.for([
    ['text', Buffer.from('These are my notes, renamed to .mp4')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated video', VIDEO_BYTES.subarray(0, 20_000)],
    ['a container without a movie', VIDEO_BYTES.subarray(0, VIDEO_BYTES.readUInt32BE(0))],
  ])('refuses %s', async ([, bytes], { club }) => {
    const coach = await club.addUser({ role: 'coach' });
    await expect(uploadVideo(club, coach, bytes)).rejects.toThrow('isn’t an MP4 video');
  });

  test('refuses a codec other than H.264', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    const bytes = Buffer.from(VIDEO_BYTES);
    bytes.write('hvcC', bytes.indexOf('avcC'));
    await expect(uploadVideo(club, coach, bytes)).rejects.toThrow('Export it as an H.264 MP4');
  });

  test('refuses one byte over the limit', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    const bytes = Buffer.concat([VIDEO_BYTES], MAX_VIDEO_BYTES + 1);
    await expect(uploadVideo(club, coach, bytes)).rejects.toMatchObject({
      status: 413,
      message: VIDEO_TOO_LARGE_MESSAGE,
    });
  });

  test('refuses a form that ends in the middle of the file', async ({ club }) => {
    const { token } = await club.addUser({ role: 'coach' });
    const response = await fetch(club.url + VIDEOS_PATH, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'multipart/form-data; boundary=b',
      },
      body: '--b\r\ncontent-disposition: form-data; name="file"; filename="a.mp4"\r\n\r\nftyp',
    });
    expect(response.status).toBe(400);
  });

  test('keeps no refused file', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    await expect(uploadVideo(club, coach, Buffer.from('text'))).rejects.toThrow();
    expect(await listStoredVideos(club)).toEqual([]);
  });
});

describe('streaming', () => {
  test.for(Object.keys(CLIP_LABELS))(
    'serves the %s clip uncompressed',
    async (clipId, { club }) => {
      const { headers } = await fetch(await getVideoUrl(club, clipId));
      expect([headers.get('content-type'), headers.get('content-encoding')]).toEqual([
        'video/mp4',
        null,
      ]);
    },
  );

  test('answers a byte range', async ({ club }) => {
    const response = await fetch(await getVideoUrl(club), { headers: { range: 'bytes=4-7' } });
    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes 4-7/${VIDEO_BYTES.length}`);
    expect(await response.text()).toBe('ftyp');
  });

  test('refuses the signature of another video', async ({ club }) => {
    const url = (await getVideoUrl(club)).replace('squat.mp4', 'push-up.mp4');
    expect((await fetch(url)).status).toBe(404);
  });

  test('refuses an address after two hours', async ({ club }) => {
    const url = await getVideoUrl(club);
    club.clock.advance({ hours: 2 });
    expect((await fetch(url)).status).toBe(404);
  });
});

describe('the purge job', () => {
  test('removes only the uploads that no routine uses', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    await uploadVideo(club, coach);
    const usedId = await uploadVideo(club, coach);
    await coach.call('saveRoutine', createRoutineInput(usedId));

    club.clock.advance({ hours: 25 });
    await purgeVideosJob.run(club.getContext());

    expect(await listStoredVideos(club)).toEqual([expect.stringContaining(usedId)]);
  });

  test('leaves a day to save the routine', async ({ club }) => {
    await uploadVideo(club, await club.addUser({ role: 'coach' }));
    club.clock.advance({ hours: 23 });
    await purgeVideosJob.run(club.getContext());
    expect(await listStoredVideos(club)).toHaveLength(1);
  });

  test('makes a later save ask for the video again', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    const videoId = await uploadVideo(club, coach);
    club.clock.advance({ hours: 25 });
    await purgeVideosJob.run(club.getContext());

    await expect(coach.call('saveRoutine', createRoutineInput(videoId))).rejects.toMatchObject({
      fields: { exercises: 'Upload the video for Squat again' },
    });
  });
});
