import type { FunctionName, Input, Output } from '@runclub/contract';
import { createRequiredContext } from '../required-context';

/** A browser has the bytes; a phone has a reference to a local file. */
export type UploadContent = Blob | { uri: string; name: string; type: string };

export interface Upload {
  /** The upload route's path on the server. */
  path: string;
  content: UploadContent;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The club's server, as the app sees it. Both methods reject with an ApiError. */
export interface Backend {
  /** The origin that media paths and shared links are relative to. */
  serverUrl: string;
  call: <Name extends FunctionName>(
    name: Name,
    input: Input<Name>,
    token: string | null,
  ) => Promise<Output<Name>>;
  /** Sends `content` as the multipart field `file`, and resolves to the route's JSON response. */
  upload: (upload: Upload, token: string | null) => Promise<unknown>;
}

export const [BackendContext, useBackend] = createRequiredContext<Backend>('BackendContext');
