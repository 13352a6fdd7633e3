import type { FastifyInstance } from 'fastify';
import type { LocalPayments } from './local-payments';

export function registerLocalPaymentPage(_app: FastifyInstance, _payments: LocalPayments): void {}
