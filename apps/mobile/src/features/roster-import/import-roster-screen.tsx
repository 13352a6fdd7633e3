import type { ImportCounts } from '@runclub/contract/features/roster-import';
import { type ReactNode, useState } from 'react';
import { FileStep } from './file-step';
import { PreviewStep } from './preview-step';
import { ResultStep } from './result-step';
import type { RosterFile } from './use-roster-preview';

export function ImportRosterScreen(): ReactNode {
  const [file, setFile] = useState<RosterFile>();
  const [pickCount, setPickCount] = useState(0);
  const [counts, setCounts] = useState<ImportCounts>();

  function startPreview(pickedFile: RosterFile): void {
    setFile(pickedFile);
    setPickCount(pickCount + 1);
  }

  if (counts) return <ResultStep counts={counts} />;
  if (!file) return <FileStep onPick={startPreview} />;
  // The key discards the previous file's preview and answers.
  return <PreviewStep key={pickCount} file={file} onPick={startPreview} onImported={setCounts} />;
}
