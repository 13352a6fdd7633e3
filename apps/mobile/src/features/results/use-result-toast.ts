import { formatRaceTime, type RaceTime } from '@runclub/domain/paces';
import { useDevice } from '../../device/device';

/** Returns a function that confirms a saved time, and says so if it is a new PR. */
export function useResultToast(): (raceTime: RaceTime, isNewRecord: boolean) => void {
  const { showToast } = useDevice();
  return (raceTime, isNewRecord) => {
    const message = `${isNewRecord ? 'New PR' : 'Saved'}: ${formatRaceTime(raceTime)}`;
    showToast({ kind: 'success', message });
  };
}
