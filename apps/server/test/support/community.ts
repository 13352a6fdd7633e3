import { parseResponse } from '@runclub/contract/client';
import { type Photo, PHOTOS_PATH } from '@runclub/contract/features/wall';
import type { MembershipStatus } from '@runclub/domain/membership';
import sharp from 'sharp';
import { bookPractice } from './booking-actions';
import type { TestClub, TestUser } from './test-club';

/** Returns the id of a practice that starts tomorrow, so its chat is open, with `users` booked. */
export async function addOpenThread(club: TestClub, users: TestUser[]) {
  const practiceId = await club.addPractice({ date: '2027-03-02' });
  for (const user of users) await bookPractice(user, practiceId);
  return practiceId;
}

/** Returns the new post as the target of a report, a review or a deletion. */
export async function addPost(author: TestUser, text = 'Great session tonight') {
  const { id } = await author.call('createPost', { text });
  return { targetType: 'post', targetId: id } as const;
}

/** Has `count` new users report `target`, and returns them. */
export async function addReports(club: TestClub, target, count: number) {
  const reporters: TestUser[] = [];
  while (reporters.length < count) reporters.push(await club.addUser());
  await Promise.all(reporters.map((user) => user.call('report', { ...target, reason: 'Spam' })));
  return reporters;
}

export function createImage(width = 40, height = 30, background = 'blue') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** A JPEG stored in landscape with a GPS position. Upright, it is red on top and blue below. */
export function createSidewaysPhoto(longEdgePx: number) {
  return createImage(longEdgePx / 2, longEdgePx / 2)
    .extend({ left: longEdgePx / 2, background: 'red' })
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 46/1 5600/100' } })
    .jpeg()
    .toBuffer();
}

/** The dimensions and EXIF data of `image`, and whether red dominates its top right corner. */
export async function inspectImage(image: Buffer) {
  const { width, height, exif } = await sharp(image).metadata();
  const corner = { left: width - 1, top: 0, width: 1, height: 1 };
  const [red, , blue] = await sharp(image).extract(corner).raw().toBuffer();
  return { width, height, exif, isTopRed: red > blue };
}

export async function uploadPhoto(club: TestClub, user: { token: string | null }, file?: Buffer) {
  const body = new FormData();
  const bytes = file ?? (await createImage().jpeg().toBuffer());
  body.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  const response = await fetch(club.url + PHOTOS_PATH, {
    method: 'POST',
    headers: user.token ? { authorization: `Bearer ${user.token}` } : {},
    body,
  });
  return parseResponse(response.status, await response.text()) as Photo;
}

export async function downloadPhoto(club: TestClub, url: string) {
  return Buffer.from(await (await fetch(club.url + url)).arrayBuffer());
}

export async function listWallTexts(user: TestUser) {
  return (await user.call('wall')).posts.map((post) => post.text);
}

export function setMembershipStatus(club: TestClub, user: TestUser, status: MembershipStatus) {
  return club.db
    .updateTable('memberships')
    .set({ status })
    .where('member_id', '=', user.id)
    .execute();
}
