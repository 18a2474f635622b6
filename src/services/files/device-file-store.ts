import type { FileStore } from './file-store';

export function createDeviceFileStore(): FileStore {
  return {};
}
