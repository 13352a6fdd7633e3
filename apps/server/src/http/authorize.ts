import type { Permission } from '@runclub/domain/permissions';
import type { FastifyRequest } from 'fastify';
import type { Caller, Context } from '../context';
import { findCaller } from '../features/accounts/sessions';
import { Refusal } from './refusal';

function describeDenial(caller: Caller, permission: Permission): string {
  const isSuspended = !caller.permissions.book;
  if (isSuspended) return 'Your account is suspended, so you can’t do this. Contact a coach.';
  if (permission === 'admin') return 'Only an admin can do this';
  if (permission === 'coach') return 'Only a coach can do this';
  return 'This needs a current membership';
}

/** The one access check, for the dispatcher and for routes of their own such as uploads. */
export async function authorizeRequest(
  context: Context,
  request: FastifyRequest,
  permission: Permission,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token ? await findCaller(context, token) : null;
  if (!caller) throw new Refusal({ code: 'unauthenticated', message: 'Sign in to continue' });
  if (!caller.permissions[permission]) {
    throw new Refusal({ code: 'forbidden', message: describeDenial(caller, permission) });
  }
  return caller;
}
