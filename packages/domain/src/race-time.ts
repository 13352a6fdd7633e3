/** Which times count as a result, and which can set paces. Checks return the user's message. */
import { roundHalfUp } from './duration';
import { getFiveKEquivalent, type RaceTime } from './paces';

const MIN_PACE_TIME_SEC = 8 * 60;
export const MAX_PACE_TIME_SEC = 8 * 3600;
const MAX_RESULT_TIME_SEC = 24 * 3600;

/** Slightly faster than the 5K world record. */
export const MIN_FIVE_K_SEC = 12 * 60;

export const PACE_TIME_LIMIT_MESSAGE = 'Paces need a race time between 8 minutes and 8 hours.';

export function checkResultTime(raceTime: RaceTime): string | null {
  if (getFiveKEquivalent(raceTime) < MIN_FIVE_K_SEC) {
    return 'That would beat the world record. Check the time and the distance.';
  }
  return raceTime.timeSec > MAX_RESULT_TIME_SEC ? 'That is over 24 hours. Check the time.' : null;
}

export function checkPaceTime(raceTime: RaceTime): string | null {
  if (raceTime.timeSec > MAX_PACE_TIME_SEC || needsEquivalent(raceTime)) {
    return PACE_TIME_LIMIT_MESSAGE;
  }
  return checkResultTime(raceTime);
}

/** True for a valid result that is too short to set paces, which only a fast mile can be. */
export function needsEquivalent(raceTime: RaceTime): boolean {
  return raceTime.timeSec < MIN_PACE_TIME_SEC && checkResultTime(raceTime) === null;
}

/** The race time that sets paces for `result`: itself, or its 5K equivalent if it is too short. */
export function convertToPaceTime(result: RaceTime): RaceTime {
  return needsEquivalent(result)
    ? { distance: '5k', timeSec: roundHalfUp(getFiveKEquivalent(result)) }
    : result;
}

/** A result that also sets paces must pass both checks. */
export function checkResult(result: RaceTime & { updatePaces?: boolean }): string | null {
  return result.updatePaces ? checkPaceTime(convertToPaceTime(result)) : checkResultTime(result);
}

export function isSourceOfPaces(result: RaceTime, paceTime: RaceTime | null): boolean {
  const { distance, timeSec } = convertToPaceTime(result);
  return distance === paceTime?.distance && timeSec === paceTime.timeSec;
}
