import { changeRoster, getRoster } from './attendance';
import type { MemoryFunctions, Store } from './store';

export function createGroupFunctions(store: Store): MemoryFunctions {
  return {
    listMyGroups: ({ practiceId }) => ({
      groups: getRoster(store, practiceId).groups.flatMap(({ name, athleteIds }) =>
        store.account.athletes
          .filter(({ id }) => athleteIds.includes(id))
          .map(({ id }) => ({ athleteId: id, name })),
      ),
    }),
    replaceGroups: (input) => changeRoster(store, { name: 'replaceGroups', input }),
    saveGroup: (input) => changeRoster(store, { name: 'saveGroup', input }),
    removeGroup: (input) => changeRoster(store, { name: 'removeGroup', input }),
    moveToGroup: (input) => changeRoster(store, { name: 'moveToGroup', input }),
  };
}
