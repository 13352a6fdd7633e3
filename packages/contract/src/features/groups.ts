import { array, object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import { checkedString, id, instant, singleLine } from '../fields';

const MAX_GROUP_COUNT = 200;

const groupId = checkedString((value) => /^[\w-]{1,40}$/.test(value), 'This is not a valid id');
const groupName = singleLine(40, 'Enter a name');

/** `at` is the time of the tap. Of two changes to one group or one athlete, the later tap wins. */
const changeFields = { practiceId: id(), at: instant() };

export const groupsContract = {
  /** The groups of the caller's own athletes. It names nobody else. */
  listMyGroups: {
    access: 'account',
    input: object({ practiceId: id() }),
    output: declareOutput<{ groups: { athleteId: string; name: string }[] }>(),
    offlineDays: 3,
  },
  replaceGroups: {
    access: 'coach',
    input: object({
      ...changeFields,
      groups: array(
        object({ id: groupId, name: groupName, athleteIds: array(id()).required() }).required(),
      )
        .max(MAX_GROUP_COUNT)
        .required(),
    }),
    output: NO_OUTPUT,
  },
  /** Adds the group, or renames it if it exists. */
  saveGroup: {
    access: 'coach',
    input: object({ ...changeFields, groupId, name: groupName }),
    output: NO_OUTPUT,
  },
  removeGroup: {
    access: 'coach',
    input: object({ ...changeFields, groupId }),
    output: NO_OUTPUT,
  },
  moveToGroup: {
    access: 'coach',
    input: object({ ...changeFields, athleteId: id(), groupId: groupId.nullable() }),
    output: NO_OUTPUT,
  },
} as const satisfies FeatureContract;
