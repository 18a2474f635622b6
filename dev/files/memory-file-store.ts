import type { FileStore } from '@/services/files/file-store';

export function createMemoryFileStore(): FileStore {
  return {};
}
