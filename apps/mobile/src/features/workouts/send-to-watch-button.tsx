import type { Input } from '@runclub/contract';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useFileExport } from '../../backend/use-file-export';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';

export function SendToWatchButton(input: Input<'exportWorkout'>): ReactNode {
  const { showToast } = useDevice();
  const fileExport = useFileExport('exportWorkout');

  function showNextStep(): void {
    showToast({ kind: 'success', message: 'Copy the FIT file to your watch' });
  }

  return (
    <Button
      label="Send to watch"
      variant="plain"
      icon={Watch}
      isBusy={fileExport.isPending}
      onPress={() => fileExport.mutate(input, { onSuccess: showNextStep })}
    />
  );
}
