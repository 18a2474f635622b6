import { unpackSoundPack } from '@/lib/sound-pack/unpack-sound-pack';

export function createArchiveSource(bytes) {
  return { size: bytes.length, readRange: jest.fn(async (offset, length) => bytes.subarray(offset, offset + length)) };
}

/** Returns all files of the sound pack in `bytes`. */
export async function unpackArchive(bytes) {
  const files = [];
  for await (const file of unpackSoundPack(createArchiveSource(bytes))) files.push(file);
  return files;
}
