import type { Input } from '@runclub/contract';
import type { UserFields } from '../../dev/factories';
import type { TestClub } from './test-club';

/** The instant of a wall-clock time on the test practice's date, Tue 9 March 2027. */
export function getPracticeInstant(time: string) {
  return new Date(`2027-03-09T${time}-05:00`).toISOString();
}

/** A practice from 18:00 to 19:30 and its coach, with the club's clock at 17:00 on that day. */
export async function arrangeCoachedPractice(
  club: TestClub,
  fields: Partial<Input<'createPractice'>> = {},
) {
  club.clock.set(getPracticeInstant('17:00'));
  const practiceId = await club.addPractice(fields);
  const coach = await club.addUser({ role: 'coach', name: 'Marcus Adeyemi' });
  const getRoster = () => coach.call('roster', { practiceId });

  return {
    practiceId,
    coach,
    getRoster,

    async addBookedUser(userFields: Partial<UserFields> = {}) {
      const user = await club.addUser(userFields);
      await user.call('book', { practiceId, athleteId: user.athleteId });
      return user;
    },

    /** In the order of the athletes' names. */
    listStatuses: async () => (await getRoster()).entries.map(({ status }) => status),

    /** Sends the coach's change to the practice, as tapped at `time`. */
    sendChange: (name, time: string, input: object) =>
      coach.call(name, { ...input, practiceId, at: getPracticeInstant(time) }),
  };
}
