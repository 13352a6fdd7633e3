export interface ChartAxis {
  min: number;
  max: number;
  /** The values of the gridlines, from `min` to `max`. */
  ticks: number[];
}

const MAX_INTERVAL_COUNT = 4;

const COUNT_STEPS = [1, 10, 100, 1000, 10_000].flatMap((power) => [power, 2 * power, 5 * power]);
const TIME_STEPS_SEC = [10, 15, 30, 60, 120, 300, 600, 1800, 3600];

/** The axis that encloses `low` and `high` with the smallest of `steps` that keeps gridlines few. */
function createAxis(low: number, high: number, steps: number[]): ChartAxis {
  const countIntervals = (step: number): number => Math.ceil(high / step) - Math.floor(low / step);
  const step = steps.find((size) => countIntervals(size) <= MAX_INTERVAL_COUNT) ?? Math.ceil(high);
  const min = Math.floor(low / step) * step;
  const ticks = Array.from({ length: countIntervals(step) + 1 }, (_, index) => min + index * step);
  return { min, max: Math.max(...ticks), ticks };
}

export function createCountAxis(counts: number[]): ChartAxis {
  return createAxis(0, Math.max(1, ...counts), COUNT_STEPS);
}

/** The margin keeps points off the edges, and gives a single time an axis with a height. */
export function createTimeAxis(timesSec: number[]): ChartAxis {
  const marginSec = 5;
  const [low, high] = [Math.min(...timesSec) - marginSec, Math.max(...timesSec) + marginSec];
  return createAxis(low, high, TIME_STEPS_SEC);
}
