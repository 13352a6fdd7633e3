import type { Clock } from '../../src/ports';

/** Monday 1 March 2027, 09:00 in New York. */
const START_INSTANT = '2027-03-01T14:00:00Z';

export class TestClock implements Clock {
  private instantMs = Date.parse(START_INSTANT);
  private runningSinceMs: number | null = null;

  getNow() {
    const elapsedMs = this.runningSinceMs === null ? 0 : performance.now() - this.runningSinceMs;
    return new Date(this.instantMs + elapsedMs);
  }

  /** The clock is frozen until this is called. */
  start() {
    this.runningSinceMs = performance.now();
  }

  set(instant: string | Date) {
    this.instantMs += new Date(instant).getTime() - this.getNow().getTime();
  }

  advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
    this.instantMs += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
  }
}
