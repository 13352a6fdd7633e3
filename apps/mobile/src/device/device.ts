import type { ExportedFile } from '@runclub/contract/exported-file';
import type { ComponentType } from 'react';
import type { UploadContent } from '../backend/backend';
import { createRequiredContext } from '../required-context';
import type { PhotoLibrary } from './photos';
import type { PushService } from './push';

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface ListableStore extends KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
}

export interface Toast {
  kind: 'success' | 'error';
  message: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  content: UploadContent;
  readBase64: () => Promise<string>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. Empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
}

/** What the app needs from the phone or the browser. An entry point hands in the implementation. */
export interface Device {
  secureStorage: KeyValueStore;
  storage: ListableStore;
  showToast: (toast: Toast) => void;
  /** Calls `listener` when the network may have returned. Returns the unsubscribe function. */
  subscribeToReconnect: (listener: () => void) => () => void;
  /** Resolves to null if the user picks nothing. */
  pickFile: (mimeTypes: string[]) => Promise<PickedFile | null>;
  /** Opens the share sheet on a phone, and downloads in a browser. */
  exportFile: (file: ExportedFile) => Promise<void>;
  /** Opens an in-app browser on a phone, and leaves the app in a browser. */
  openWebPage: (url: string) => Promise<unknown>;
  photos: PhotoLibrary;
  push: PushService;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}

export const [DeviceContext, useDevice] = createRequiredContext<Device>('DeviceContext');
