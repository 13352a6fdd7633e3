import { callFunction, parseResponse } from '@runclub/contract/client';
import { createOfflineError, createTimeoutError } from '@runclub/contract/errors';
import type { Backend, Upload } from './backend';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function sendUpload(
  serverUrl: string,
  upload: Upload,
  token: string | null,
): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', serverUrl + upload.path);
    request.timeout = UPLOAD_TIMEOUT_MS;
    if (token) request.setRequestHeader('authorization', `Bearer ${token}`);
    request.upload.onprogress = ({ loaded, total }) =>
      upload.onProgress(total > 0 ? loaded / total : 0);
    request.onload = () => resolve(request);
    request.onerror = () => reject(createOfflineError());
    request.ontimeout = () => reject(createTimeoutError());

    const form = new FormData();
    // React Native's FormData takes a file reference where the DOM's takes a Blob.
    form.append('file', upload.content as Blob);
    request.send(form);
  });
}

export function createHttpBackend(url: string): Backend {
  const serverUrl = url.replace(/\/$/, '');
  return {
    serverUrl,
    call: (name, input, token) => callFunction(serverUrl, name, input, token),
    async upload(upload, token) {
      const request = await sendUpload(serverUrl, upload, token);
      return parseResponse(request.status, request.responseText);
    },
  };
}
