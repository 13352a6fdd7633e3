/** The output of a function that produces a file for the user to save or share. */
export interface ExportedFile {
  /** A plain file name, without directory separators. */
  name: string;
  mimeType: string;
  encoding: 'utf8' | 'base64';
  content: string;
}
