import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export function getRosterPath(fileName: string) {
  return fileURLToPath(new URL(`../rosters/${fileName}`, import.meta.url));
}

/** The input of `previewRoster`. */
export function encodeFile(content: string | Uint8Array, fileName = 'members.csv') {
  return { fileName, base64: Buffer.from(content).toString('base64') };
}

export function readRoster(fileName: string) {
  return encodeFile(readFileSync(getRosterPath(fileName)), fileName);
}
