import { type AccessRows, SIGNED_IN } from './access-row';

export default { home: { allowed: SIGNED_IN, arrange: () => ({}) } } satisfies AccessRows;
