import { expect, test } from 'vitest';
import { getPermissions } from '../src/permissions';

const activeMember = {
  role: 'member',
  isSuspended: false,
  isGuardian: false,
  membershipStatus: 'active',
};

test.for([
  [{ membershipStatus: 'pastDue' }, 'account book train readWall writeWall readChat writeChat'],
  [{ membershipStatus: 'paused' }, 'account book readWall writeWall'],
  [{ membershipStatus: 'cancelled' }, 'account book'],
  [{ membershipStatus: 'expired', isGuardian: true }, 'account book'],
  [{ membershipStatus: null, isGuardian: true }, 'account book train'],
  [{ isSuspended: true, role: 'admin' }, 'account train readWall readChat'],
  [
    { membershipStatus: 'expired', role: 'coach' },
    'account book train readWall writeWall readChat writeChat coach',
  ],
])('%o grants: %s', ([facts, expected]) => {
  const permissions = getPermissions({ ...activeMember, ...facts });
  expect(Object.keys(permissions).filter((name) => permissions[name])).toEqual(expected.split(' '));
});
