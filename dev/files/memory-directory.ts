import { concatBytes } from '@noble/hashes/utils.js';

import { encodePath, getBaseName, getParentPath, isWithinPath, joinPath } from '@/lib/file-path';
import type {
  ChunkProducer,
  DirectoryEntry,
  EntryInfo,
  LibraryDirectory,
  PrivateDirectory,
} from '@/services/files/file-store';

export type MemoryFile = { bytes: Uint8Array<ArrayBuffer>; modifiedAtMs: number };

/** Mirrors a `MemoryDirectory` in storage that outlives it. */
export type DirectoryMirror = {
  loadFiles(): Promise<[path: string, file: MemoryFile][]>;
  saveFile(path: string, file: MemoryFile): Promise<void>;
  deleteFiles(paths: string[]): Promise<void>;
  /** Returns a URI that an image view can load, or null for a file that is not an image. */
  getImageUri(path: string, file: MemoryFile): string | null;
};

/** An in-memory directory tree that rejects the same operations as a device does. */
export class MemoryDirectory implements LibraryDirectory, PrivateDirectory {
  readonly mirrorLoaded?: Promise<void>;
  private readonly name: string;
  private readonly mirror?: DirectoryMirror;
  private readonly files = new Map<string, MemoryFile>();
  private readonly entryNamesByDirectory = new Map([['', new Set<string>()]]);
  private readonly failingPaths = new Set<string>();
  private lastModifiedAtMs = 0;

  constructor(name: string, mirror?: DirectoryMirror) {
    this.name = name;
    this.mirror = mirror;
    this.mirrorLoaded = mirror?.loadFiles().then((files) => files.forEach(([path, file]) => this.addFile(path, file)));
  }

  /** Makes every operation at or under `path` reject. */
  failPath(path: string): void {
    this.failingPaths.add(path);
  }

  restorePath(path: string): void {
    this.failingPaths.delete(path);
  }

  listFilePaths(): string[] {
    return [...this.files.keys()].sort();
  }

  getUri(path: string): string {
    const file = this.files.get(path);
    return (file && this.mirror?.getImageUri(path, file)) ?? `memory://${this.name}/${encodePath(path)}`;
  }

  async listDirectory(path: string): Promise<string[]> {
    await this.checkAccess(path);
    const names = this.entryNamesByDirectory.get(path);
    if (!names) throw new Error(`Directory "${path}" does not exist`);
    return [...names];
  }

  async listEntries(path: string): Promise<DirectoryEntry[]> {
    return (await this.listDirectory(path)).map((name) => ({ name, ...this.describeEntry(joinPath(path, name)) }));
  }

  async getEntryInfo(path: string): Promise<EntryInfo | null> {
    await this.checkAccess(path);
    return this.files.has(path) || this.entryNamesByDirectory.has(path) ? this.describeEntry(path) : null;
  }

  async readFile(path: string): Promise<Uint8Array> {
    return (await this.getFile(path)).bytes.slice();
  }

  async readFileRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    return (await this.getFile(path)).bytes.slice(offset, offset + length);
  }

  async createDirectory(path: string): Promise<void> {
    await this.checkAccess(path);
    this.ensureDirectory(path);
  }

  async createFile(path: string, bytes: Uint8Array): Promise<void> {
    if (await this.getEntryInfo(path)) throw new Error(`path "${path}" already exists`);
    await this.writeFile(path, bytes);
  }

  async createFileFromChunks(path: string, produceChunks: ChunkProducer): Promise<void> {
    const chunks: Uint8Array[] = [];
    await produceChunks(async (bytes) => {
      chunks.push(bytes.slice());
    });
    await this.createFile(path, concatBytes(...chunks));
  }

  replaceFile(path: string, bytes: Uint8Array): Promise<void> {
    return this.writeFile(path, bytes);
  }

  deleteFile(path: string): Promise<void> {
    return this.deleteEntry(path);
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await this.checkAccess(path);
    // Strictly increasing, so that an edit is detectable under a frozen clock.
    this.lastModifiedAtMs = Math.max(Date.now(), this.lastModifiedAtMs + 1);
    const file = { bytes: new Uint8Array(bytes), modifiedAtMs: this.lastModifiedAtMs };
    this.addFile(path, file);
    await this.mirror?.saveFile(path, file);
  }

  async appendFile(path: string, bytes: Uint8Array): Promise<void> {
    await this.checkAccess(path);
    const previousBytes = this.files.get(path)?.bytes ?? new Uint8Array();
    await this.writeFile(path, concatBytes(previousBytes, bytes));
  }

  async moveEntry(sourcePath: string, targetPath: string): Promise<void> {
    if (!(await this.getEntryInfo(sourcePath))) throw new Error(`sourcePath "${sourcePath}" does not exist`);
    const movedFiles = [...this.files].filter(([path]) => isWithinPath(path, sourcePath));
    await this.deleteEntry(targetPath);
    await this.deleteEntry(sourcePath);
    for (const [path, file] of movedFiles) {
      const movedPath = targetPath + path.slice(sourcePath.length);
      this.addFile(movedPath, file);
      await this.mirror?.saveFile(movedPath, file);
    }
  }

  async deleteEntry(path: string): Promise<void> {
    await this.checkAccess(path);
    const filePaths = [...this.files.keys()].filter((filePath) => isWithinPath(filePath, path));
    for (const filePath of filePaths) this.files.delete(filePath);
    for (const directoryPath of this.entryNamesByDirectory.keys()) {
      if (isWithinPath(directoryPath, path)) this.entryNamesByDirectory.delete(directoryPath);
    }
    if (path === '') this.entryNamesByDirectory.set('', new Set());
    else this.entryNamesByDirectory.get(getParentPath(path))?.delete(getBaseName(path));
    await this.mirror?.deleteFiles(filePaths);
  }

  private async checkAccess(path: string): Promise<void> {
    await this.mirrorLoaded;
    for (const failingPath of this.failingPaths) {
      if (isWithinPath(path, failingPath)) throw new Error(`Simulated I/O error at path "${path}"`);
    }
  }

  private async getFile(path: string): Promise<MemoryFile> {
    await this.checkAccess(path);
    const file = this.files.get(path);
    if (!file) throw new Error(`File "${path}" does not exist`);
    return file;
  }

  private describeEntry(path: string): EntryInfo {
    const file = this.files.get(path);
    return { isDirectory: !file, size: file?.bytes.length ?? 0, modifiedAtMs: file?.modifiedAtMs ?? 0 };
  }

  private addFile(path: string, file: MemoryFile): void {
    this.files.set(path, file);
    this.ensureDirectory(getParentPath(path)).add(getBaseName(path));
  }

  private ensureDirectory(path: string): Set<string> {
    let names = this.entryNamesByDirectory.get(path);
    if (!names) {
      names = new Set();
      this.entryNamesByDirectory.set(path, names);
      this.ensureDirectory(getParentPath(path)).add(getBaseName(path));
    }
    return names;
  }
}
