import { type AccessRows, EVERYONE, SIGNED_IN } from './access-row';

export default {
  requestCode: { allowed: EVERYONE, arrange: (_club, { email }) => ({ email }) },
  verifyCode: {
    allowed: EVERYONE,
    async arrange(club, { email }) {
      await club.signedOut.call('requestCode', { email });
      return { email, code: club.readCode(email) };
    },
  },
  me: { allowed: SIGNED_IN, arrange: () => ({}) },
  updateProfile: { allowed: SIGNED_IN, arrange: () => ({ displayName: 'Ana', paceUnit: 'mile' }) },
  signOut: { allowed: SIGNED_IN, arrange: () => ({}) },
} satisfies AccessRows;
