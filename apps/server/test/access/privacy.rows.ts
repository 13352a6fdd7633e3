import { type AccessRows, SIGNED_IN } from './access-row';

export default {
  deleteAccount: {
    allowed: SIGNED_IN,
    async arrange(club) {
      await club.addUser({ role: 'admin' });
      return {};
    },
  },
  exportMyData: { allowed: SIGNED_IN, arrange: () => ({}) },
  signOutEverywhere: { allowed: SIGNED_IN, arrange: () => ({}) },
} satisfies AccessRows;
