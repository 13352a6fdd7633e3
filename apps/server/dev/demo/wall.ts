import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import type { Context } from '../../src/context';
import { savePhoto } from '../../src/features/wall/save-photo';
import { type DemoAuthor, getAuthorId } from './authors';
import type { DemoPeople } from './people';
import { renderScene, type SceneName } from './pictures';

interface DemoPost {
  author: DemoAuthor;
  ageHours: number;
  text: string;
  scenes?: SceneName[];
  comments?: [DemoAuthor, string][];
}

/** Oldest first. */
const POSTS: DemoPost[] = [
  {
    author: 'admin',
    ageHours: 199.3,
    text: 'Welcome to the Wall! Race reports, ride shares and lost gloves all go here. Each practice also has its own chat once you have booked.',
    comments: [[6, 'Goodbye, 400 unread messages.']],
  },
  {
    author: 13,
    ageHours: 151.6,
    text: 'Minus four and not another soul on the ridge. Worth every frozen eyelash.',
    scenes: ['frost'],
  },
  {
    author: 21,
    ageHours: 98.2,
    text: 'Entries for the Harbor Half close on Friday. Nine of us so far, and ten gets us a team tent: https://example.com/harbor-half',
    comments: [
      [8, 'Signed up. That’s your tent.'],
      [3, 'I’m driving and have three free seats.'],
    ],
  },
  {
    author: 'parent',
    ageHours: 70.9,
    text: 'Found by the stadium gate: one blue glove and a headlamp. I’ll bring them to the next youth practice.',
  },
  {
    author: 4,
    ageHours: 51.4,
    text: 'The long run had all four seasons in 18 km. Thanks for waiting at the top, everyone.',
    scenes: ['trail', 'sunrise', 'frost'],
    comments: [[9, 'We weren’t waiting, we were recovering.']],
  },
  {
    author: 'member',
    ageHours: 26.7,
    text: '25:00 for 5K! A year ago I couldn’t run to the end of my street. Thank you to everyone who towed me around the track all winter.',
    scenes: ['sunrise'],
    comments: [
      [0, 'Huge! You looked so strong on the last lap.'],
      [7, 'Congratulations, Elena!'],
      ['coach', 'Earned, every second of it. Sub-24 by summer.'],
    ],
  },
  {
    author: 'trial',
    ageHours: 5.2,
    text: 'Hi all, I’m trying the club this week. Is track night OK for someone who has never done intervals?',
    comments: [
      [11, 'Absolutely. We split into pace groups, so nobody runs alone.'],
      ['member', 'Find me at the gate and we can warm up together.'],
    ],
  },
  {
    author: 'coach',
    ageHours: 2.1,
    text: 'The new floodlights are in, and we have all eight lanes from now on. Bring a layer for the rests.',
    scenes: ['track'],
    comments: [
      [2, 'No more guessing where the 200 mark is.'],
      [5, 'See you there!'],
    ],
  },
];

async function insertPost(context: Context, people: DemoPeople, post: DemoPost): Promise<void> {
  const { db, now } = context;
  const { text, scenes = [], comments = [] } = post;
  const authorId = getAuthorId(people, post.author);
  const createdAt = subMinutes(now, post.ageHours * 60);
  const { id } = await db
    .insertInto('posts')
    .values({ author_id: authorId, text, created_at: createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();

  for (const [position, scene] of scenes.entries()) {
    const photo = await savePhoto(context, authorId, await renderScene(scene));
    await db
      .updateTable('photos')
      .set({ post_id: id, position })
      .where('id', '=', photo.id)
      .execute();
  }
  for (const [index, [author, commentText]] of comments.entries()) {
    await db
      .insertInto('comments')
      .values({
        post_id: id,
        author_id: getAuthorId(people, author),
        text: commentText,
        created_at: addMinutes(createdAt, (index + 1) * 17),
      })
      .execute();
  }
}

export async function seedWall(context: Context, people: DemoPeople): Promise<void> {
  for (const post of POSTS) await insertPost(context, people, post);
}
