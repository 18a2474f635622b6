import type { FileStore } from '@/services/files/file-store';

export function createDevFileStore(): FileStore {
  return {};
}
