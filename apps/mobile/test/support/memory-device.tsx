import type { ExportedFile } from '@runclub/contract/exported-file';
import { TextInput } from 'react-native';
import type { DateTimeInputProps, Device, ListableStore, Toast } from '../../src/device/device';
import { createMemoryPhotos } from './memory-photos';
import { createMemoryPush } from './memory-push';

function createMemoryStore(): ListableStore & { items: Map<string, string> } {
  const items = new Map<string, string>();
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function DateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

export function createMemoryDevice() {
  const toasts: Toast[] = [];
  const exportedFiles: ExportedFile[] = [];
  const reconnectListeners = new Set<() => void>();

  const device = {
    secureStorage: createMemoryStore(),
    storage: createMemoryStore(),
    showToast: (toast) => void toasts.push(toast),
    subscribeToReconnect(listener) {
      reconnectListeners.add(listener);
      return () => void reconnectListeners.delete(listener);
    },
    pickFile: jest.fn(async () => null),
    exportFile: async (file) => void exportedFiles.push(file),
    openWebPage: jest.fn(async () => undefined),
    photos: createMemoryPhotos(),
    push: createMemoryPush(),
    DateTimeInput,
  } satisfies Device;

  return {
    ...device,
    readStoredCache: () =>
      [...device.storage.items].filter(([key]) => key.startsWith('query-cache')).join(),
    toasts,
    exportedFiles,
    emitReconnect: () => reconnectListeners.forEach((listener) => listener()),
  };
}
