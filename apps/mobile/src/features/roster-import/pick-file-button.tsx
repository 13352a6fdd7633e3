import { FILE_TOO_LARGE_MESSAGE, MAX_ROSTER_BYTES } from '@runclub/domain/roster/roster';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/device';
import { Button, type ButtonProps } from '../../ui/button';
import type { RosterFile } from './use-roster-preview';

/** Android and Windows each report a .csv file under a type of their own. */
const ROSTER_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

interface PickFileButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  onPick: (file: RosterFile) => void;
}

export function PickFileButton({ onPick, ...buttonProps }: PickFileButtonProps): ReactNode {
  const { pickFile, showToast } = useDevice();

  async function pickRosterFile(): Promise<void> {
    try {
      const file = await pickFile(ROSTER_MIME_TYPES);
      if (!file) return;
      if (file.sizeBytes > MAX_ROSTER_BYTES) {
        showToast({ kind: 'error', message: FILE_TOO_LARGE_MESSAGE });
        return;
      }
      onPick({ fileName: file.name, base64: await file.readBase64() });
    } catch {
      showToast({ kind: 'error', message: 'This file couldn’t be opened. Try again.' });
    }
  }

  return <Button {...buttonProps} onPress={pickRosterFile} />;
}
