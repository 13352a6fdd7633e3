import type { Clock } from '../src/ports';

export const systemClock: Clock = { getNow: () => new Date() };
