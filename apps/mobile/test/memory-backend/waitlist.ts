import { findPractice } from './practices';
import type { MemoryFunctions, Store } from './store';

export function createWaitlistFunctions(store: Store): MemoryFunctions {
  return {
    joinWaitlist({ practiceId }) {
      findPractice(store, practiceId).isWaitlisted = true;
      return { position: 1 };
    },
    leaveWaitlist({ practiceId }) {
      findPractice(store, practiceId).isWaitlisted = false;
    },
    listWaitlist({ practiceId }) {
      const [{ id, name }] = store.account.athletes;
      const { isWaitlisted } = findPractice(store, practiceId);
      return { entries: isWaitlisted ? [{ athleteId: id, name, isEligible: true }] : [] };
    },
  };
}
