import type { ExportedFile } from '@runclub/contract/exported-file';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../../src/device/device';

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(',')[1] ?? '');
    reader.onerror = () => reject(new Error('FileReader failed', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    content: file,
    readBase64: () => readBase64(file),
  };
}

export async function exportFile({
  name,
  mimeType,
  encoding,
  content,
}: ExportedFile): Promise<void> {
  const blob =
    encoding === 'base64'
      ? await (await fetch(`data:${mimeType};base64,${content}`)).blob()
      : new Blob([content], { type: mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
