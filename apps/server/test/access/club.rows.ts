import { type AccessRows, ADMINS, EVERYONE } from './access-row';

export default {
  getClub: { allowed: EVERYONE, arrange: () => ({}) },
  updateClub: {
    allowed: ADMINS,
    arrange: () => ({ name: 'Harriers', contactEmail: 'hello@example.com' }),
  },
} satisfies AccessRows;
