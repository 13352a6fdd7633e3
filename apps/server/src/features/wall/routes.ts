import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../context';

export function registerWallRoutes(_app: FastifyInstance, _dependencies: Dependencies): void {}
