import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../context';
import { registerBillingRoutes } from './billing/routes';
import { registerCalendarRoutes } from './calendar/routes';
import { registerLibraryRoutes } from './library/routes';
import { registerWallRoutes } from './wall/routes';

type RegisterRoutes = (app: FastifyInstance, dependencies: Dependencies) => void | Promise<void>;

const FEATURE_ROUTES: RegisterRoutes[] = [
  registerBillingRoutes,
  registerCalendarRoutes,
  registerLibraryRoutes,
  registerWallRoutes,
];

/** Uploads, media, feeds and payment pages. Each feature gets a scope for its own plugins. */
export async function registerFeatureRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  for (const registerRoutes of FEATURE_ROUTES) {
    await app.register(async (scope) => registerRoutes(scope, dependencies));
  }
}
