import { sql } from 'kysely';
import { enqueueJob } from '../../src/jobs/job';
import { sendMailJob } from '../../src/jobs/send-mail-job';
import { addPayer, type Payer, payMembership } from './billing';
import { addBookedUser, bookPractice, joinWaitlist } from './booking-actions';
import { addOpenThread, addPost, uploadPhoto } from './community';
import { addPlan } from './library';
import type { TestClub } from './test-club';

/** Part of every name, address and text of the subject and their child. */
const MARKER = 'quillfeather';

const ADULT_PHONE = '2125550177';
const CHILD = { name: `Odile ${MARKER}`, birthDate: '2015-11-23', emergencyPhone: '2125550188' };

export const PERSONAL_VALUES = [MARKER, ADULT_PHONE, CHILD.birthDate, CHILD.emergencyPhone];

async function addTrainingData(club: TestClub, subject: Payer, childId: string) {
  const plan = await addPlan(subject);
  const at = club.clock.getNow().toISOString();
  const athletes = { adult: subject.athleteId, youth: childId };
  for (const [program, athleteId] of Object.entries(athletes)) {
    const practiceId = await club.addPractice({ program, date: '2027-03-01', time: '08:00' });
    await subject.call('checkIn', { practiceId, athleteId, attended: true, at });
    const groups = [{ id: 'band-1', name: 'Group 1', athleteIds: [athleteId] }];
    await subject.call('replaceGroups', { practiceId, groups, at });
    await subject.call('addResult', {
      athleteId,
      distance: '5k',
      timeSec: 1500,
      date: '2027-02-20',
    });
    await subject.call('startPlan', { athleteId, itemId: plan.id });
    await bookPractice(subject, await club.addPractice({ program }), athleteId);
  }

  const fullPracticeId = await club.addPractice({ capacity: 1 });
  await addBookedUser(club, fullPracticeId);
  await joinWaitlist(subject, fullPracticeId);
  await club.addWorkout();
  await club.db.updateTable('workouts').set({ author_id: subject.id }).execute();
}

async function addCommunityData(club: TestClub, subject: Payer) {
  const text = `Greetings from ${MARKER}`;
  const friend = await club.addUser();
  const friendsPost = await addPost(friend);
  const photo = await uploadPhoto(club, subject);
  await uploadPhoto(club, subject);
  await subject.call('createPost', { text, photoIds: [photo.id] });
  await subject.call('addComment', { postId: friendsPost.targetId, text });
  const practiceId = await addOpenThread(club, [subject, friend]);
  await friend.call('sendMessage', { practiceId, text: 'Who is coming?' });
  await subject.call('messages', { practiceId });
  await subject.call('sendMessage', { practiceId, text });
  await subject.call('createAnnouncement', { text });
  await subject.call('report', { ...friendsPost, reason: text });
  await subject.call('block', { userId: (await club.addUser()).id });
}

/** A paying coach with a child, who has rows in every table that references a person. */
export async function addDataSubject(club: TestClub) {
  const subject = await addPayer(club, {
    email: `${MARKER}@example.com`,
    name: `Zenobia ${MARKER}`,
    role: 'coach',
    emergencyPhone: ADULT_PHONE,
    raceTime: { distance: '5k', timeSec: 1500 },
  });
  const childId = await club.addChild(subject, CHILD);
  const invitee = { name: `Pat ${MARKER}`, email: `pat.${MARKER}@example.com` };
  await subject.call('proposeGuardian', { athleteId: childId, ...invitee });
  await club.signedOut.call('requestCode', { email: subject.email });
  await payMembership(club, subject);
  await addTrainingData(club, subject, childId);
  await addCommunityData(club, subject);
  const mail = { subject: 'Your address changed', text: subject.name, formerEmail: subject.email };
  await enqueueJob(club.db, sendMailJob, { memberId: subject.id, ...mail });
  return { ...subject, childId };
}

/** The names of the tables, the job queue's included, in which any row contains one of `values`. */
export async function searchTables({ db }: TestClub, values: string[]) {
  const patterns = values.map((value) => `%${value}%`);
  const matchingTables = [];
  for (const { schema, name } of await db.introspection.getTables()) {
    const { rows } = await sql`
      select from ${sql.id(schema, name)} as entry
      where entry::text ilike any(${patterns})`.execute(db);
    if (rows.length > 0) matchingTables.push(name);
  }
  return matchingTables;
}

/** Every foreign key to a member, a user, a membership or an athlete. */
export async function listPersonReferences({ db }: TestClub) {
  const { rows } = await sql<{ table: string; column: string; target: string; cascades: boolean }>`
    select conrelid::regclass::text as table, attname as column,
      confrelid::regclass::text as target, confdeltype = 'c' as cascades
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid::regclass::text in ('members', 'users', 'memberships', 'athletes')`.execute(db);
  return rows;
}
