import { useDevice } from '../device/device';
import { getErrorMessage } from './error-message';

/** Returns a function that shows an error to the user. */
export function useErrorToast(): (error: Error) => void {
  const { showToast } = useDevice();
  return (error) => showToast({ kind: 'error', message: getErrorMessage(error) });
}
