import { addDays } from '@runclub/domain/calendar';
import { getChatState, getChatWindow } from '@runclub/domain/chat';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';
import type { Context } from '../../src/context';
import { collectStrings } from '../../src/db/expressions';
import { IS_THREAD_BOOKING } from '../../src/features/chat/store';
import type { DemoPeople } from './people';

/** A speaker is the coach, or an index into the practice's booked adults. */
const CONVERSATIONS: [speaker: 'coach' | number, text: string][][] = [
  [
    ['coach', 'The workout is up. Check your paces before you come.'],
    [1, 'Is anyone driving from the north side?'],
    [0, 'I am, two seats free.'],
    [0, 'Leaving from the library half an hour before.'],
    [1, 'Perfect, thank you!'],
    [2, 'I might be five minutes late. Start the warm-up without me.'],
    ['coach', 'No problem. It’s going to be windy, so run by effort.'],
  ],
  [
    [2, 'Road shoes or trail shoes for this one?'],
    ['coach', 'Road shoes are fine, it has dried out.'],
    [0, 'Coffee afterwards, anyone?'],
    [3, 'Always.'],
    [1, 'Count me in. I’ll bring the banana bread.'],
  ],
];

/** Gives each adult practice of the past week whose chat has opened a conversation. */
export async function seedChat({ db, now, today }: Context, people: DemoPeople): Promise<void> {
  const practices = await db
    .selectFrom('practices')
    .select((eb) => [
      'id',
      'starts_at as startsAt',
      'duration_min as durationMin',
      collectStrings(
        eb
          .selectFrom('bookings')
          .innerJoin('athletes', 'athletes.id', 'bookings.athlete_id')
          .innerJoin('users', 'users.id', 'athletes.member_id')
          .select('users.id')
          .whereRef('practice_id', '=', 'practices.id')
          .where(IS_THREAD_BOOKING)
          .orderBy((order) => order('users.id', '<>', people.member.id))
          .orderBy('users.display_name'),
      ).as('bookedIds'),
    ])
    .where('program', '=', 'adult')
    .where('date', '>=', addDays(today, -7))
    .orderBy('starts_at')
    .execute();

  for (const [practiceIndex, practice] of practices.entries()) {
    const chatWindow = getChatWindow(practice);
    const state = getChatState(chatWindow, now);
    const conversation = CONVERSATIONS[practiceIndex % CONVERSATIONS.length];
    if (state === 'upcoming' || !conversation) continue;

    const endsAt = min([now, practice.startsAt]);
    const messages = await db
      .insertInto('messages')
      .values(
        conversation.map(([speaker, text], index) => ({
          practice_id: practice.id,
          author_id: (speaker !== 'coach' && practice.bookedIds[speaker]) || people.coach.id,
          text,
          created_at: max([
            chatWindow.opensAt,
            subMinutes(endsAt, (conversation.length - index) * 13),
          ]),
        })),
      )
      .returning('sequence')
      .execute();

    // Everyone has read the closed threads, and all but the last two messages of the open ones.
    const lastReadSequence = messages.at(state === 'open' ? -3 : -1)?.sequence ?? 0;
    const readerIds = new Set([people.coach.id, people.admin.id, ...practice.bookedIds]);
    await db
      .insertInto('chat_reads')
      .values(
        [...readerIds].map((userId) => ({
          user_id: userId,
          practice_id: practice.id,
          last_read_sequence: lastReadSequence,
        })),
      )
      .execute();
  }
}
