import type { FunctionName, Input, Output } from '@runclub/contract';
import type { ExportedFile } from '@runclub/contract/exported-file';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDevice } from '../device/device';
import { useApi } from './session';
import { useErrorToast } from './use-error-toast';

type ExportName = {
  [Name in FunctionName]: Output<Name> extends ExportedFile ? Name : never;
}[FunctionName];

/** Calls a function that returns a file, and hands the file to the device. */
export function useFileExport<Name extends ExportName>(
  name: Name,
): UseMutationResult<void, Error, Input<Name>> {
  const api = useApi();
  const { exportFile } = useDevice();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: async (input: Input<Name>) => exportFile(await api.call(name, input)),
    onError: showError,
  });
}
