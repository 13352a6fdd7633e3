import { test as clubTest } from './fixtures';
import type { TestUser } from './test-club';

/** Adds a signed-in admin to the club. */
export const test = clubTest.extend<{ admin: TestUser }>({
  admin: async ({ club }, provide) =>
    provide(await club.addUser({ role: 'admin', name: 'Dana Whitfield' })),
});

export async function findMember(admin: TestUser, email: string) {
  const { members } = await admin.call('listMembers', { search: email });
  return members.find((member) => member.email === email);
}
