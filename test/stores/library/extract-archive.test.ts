import * as fc from 'fast-check';
import { strToU8, Zip, zipSync, ZipPassThrough } from 'fflate';

import { ArchiveError } from '@/lib/archive-error';
import { extractArchive } from '@/stores/library/import/extract-archive';

import { MemoryDirectory } from '../../../dev/files/memory-directory';

const NOTES = strToU8('notes '.repeat(100));
const CENTRAL_HEADER = 'PK\x01\x02';
const END_RECORD = 'PK\x05\x06';

async function extractBytes(bytes, options = {}) {
  const directory = new MemoryDirectory('library');
  await directory.writeFile('Pack.zip', bytes);
  const readFileRange = jest.spyOn(directory, 'readFileRange');
  const output = new MemoryDirectory('private');
  await extractArchive({ directory, path: 'Pack.zip' }, output, 'Pack', options);
  return { output, paths: output.listFilePaths(), readLengths: readFileRange.mock.calls.map(([, , length]) => length) };
}

function buildArchive(...names) {
  return zipSync(Object.fromEntries(names.map((name) => [name, NOTES])));
}

/** Returns an archive of one file in which the 16- or 32-bit field at `offset` of a record is `value`. */
function buildEditedArchive(signature, offset, value, byteCount = 2) {
  const bytes = Buffer.from(buildArchive('a.mid'));
  bytes.writeUIntLE(value, bytes.indexOf(signature, 0, 'latin1') + offset, byteCount);
  return bytes;
}

/** Returns an archive of one stored file whose sizes and offsets are all in ZIP64 fields. */
function buildZip64Archive() {
  const encodeLongs = (...values) => Buffer.from(new BigUint64Array(values.map(BigInt)).buffer);
  // fflate reserves the ZIP64 field's id, 1, so the field is written under another and then renumbered.
  const extra = { 0x7777: encodeLongs(NOTES.length, NOTES.length, 0) };
  const bytes = Buffer.from(zipSync({ 'a.mid': [NOTES, { level: 0, extra }] }));
  const [directoryOffset, endOffset] = [CENTRAL_HEADER, END_RECORD].map((text) => bytes.indexOf(text, 0, 'latin1'));
  bytes.writeUInt16LE(1, directoryOffset + 46 + 'a.mid'.length);
  for (const offset of [20, 24, 42]) bytes.writeUInt32LE(0xffffffff, directoryOffset + offset);
  return Buffer.concat([
    bytes.subarray(0, endOffset),
    Buffer.from('PK\x06\x06'),
    encodeLongs(44),
    Buffer.alloc(12),
    encodeLongs(1, 1, endOffset - directoryOffset, directoryOffset),
    Buffer.from('PK\x06\x07\0\0\0\0'),
    encodeLongs(endOffset),
    Buffer.from([1, 0, 0, 0]),
    Buffer.from(bytes.subarray(endOffset)).fill(0xff, 8, 20),
  ]);
}

describe('content', () => {
  test.each([
    ['deflated', buildArchive('a.mid')],
    ['stored', zipSync({ 'a.mid': NOTES }, { level: 0 })],
    ['ZIP64', buildZip64Archive()],
    ['commented', Buffer.concat([buildEditedArchive(END_RECORD, 20, 5), Buffer.from('Enjoy')])],
  ])('a file of a %s archive has its bytes', async (_, bytes) => {
    expect(await (await extractBytes(bytes)).output.readFile('Pack/a.mid')).toEqual(NOTES);
  });

  test('a streamed archive can store a file that is itself an archive', async () => {
    const score = buildArchive('Content/score.gpif');
    const chunks = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    const entry = new ZipPassThrough('a.gp');
    zip.add(entry);
    entry.push(score, true);
    zip.end();
    expect(await (await extractBytes(Buffer.concat(chunks))).output.readFile('Pack/a.gp')).toEqual(score);
  });

  test('a large file is read a megabyte at a time', async () => {
    const recording = new Uint8Array(3_000_000).map((_, index) => index % 251);
    const { output, readLengths } = await extractBytes(zipSync({ 'a.wav': recording }, { level: 0 }));
    expect(Buffer.compare(await output.readFile('Pack/a.wav'), recording)).toBe(0);
    expect(Math.max(...readLengths)).toBe(1024 * 1024);
  });

  test('an empty file is kept', async () => {
    const { paths } = await extractBytes(zipSync({ 'a.mid': NOTES, 'song.ini': new Uint8Array() }));
    expect(paths).toContain('Pack/song.ini');
  });
});

describe('paths', () => {
  test.each([
    ['a top directory with the archive’s name is not repeated', ['pack/Rock/a.mid'], ['Pack/Rock/a.mid']],
    ['system files are left out', ['Pack/a.mid', '__MACOSX/Pack/._a.mid', 'Pack/.DS_Store'], ['Pack/a.mid']],
    ['backslashes separate directories', ['Rock\\Café.mid'], ['Pack/Rock/Café.mid']],
    ['absolute names stay inside', ['/a.mid', 'C:\\b.mid'], ['Pack/C_/b.mid', 'Pack/a.mid']],
    ['names that differ in case are numbered', ['a.mid', 'A.mid'], ['Pack/A (2).mid', 'Pack/a.mid']],
  ])('%s', async (_, names, expected) => {
    expect((await extractBytes(buildArchive(...names))).paths).toEqual(expected);
  });
});

describe('refusals', () => {
  test.each([
    ['a parent reference', buildArchive('a.mid', 'Rock/../../b.mid'), 'unsafePath'],
    ['a parent reference with backslashes', buildArchive('..\\a.mid'), 'unsafePath'],
    ['a password', buildEditedArchive(CENTRAL_HEADER, 8, 1), 'encrypted'],
    ['LZMA compression', buildEditedArchive(CENTRAL_HEADER, 10, 14), 'unsupportedMethod'],
    ['3 GB of content', buildEditedArchive(CENTRAL_HEADER, 24, 3 * 1024 ** 3, 4), 'tooLarge'],
    ['50,001 entries', buildEditedArchive(END_RECORD, 10, 50_001), 'tooManyEntries'],
    ['12 nested directories', buildArchive(`${'d/'.repeat(12)}a.mid`), 'tooDeep'],
    ['only documents', buildArchive('Method.pdf', 'cover.png'), 'noMusic'],
    ['a missing end', buildArchive('a.mid').subarray(0, -10), 'corrupt'],
    ['no content', new Uint8Array(), 'corrupt'],
    ['a wrong checksum', buildEditedArchive(CENTRAL_HEADER, 16, 0), 'corrupt'],
    ['more content than it declares', buildEditedArchive(CENTRAL_HEADER, 24, 10, 4), 'corrupt'],
  ])('an archive with %s is refused', async (_, bytes, code) => {
    await expect(extractBytes(bytes)).rejects.toMatchObject({ code });
  });

  test('an archive with any byte changed gives its content or an ArchiveError', async () => {
    const bytes = buildArchive('a.mid');
    const property = fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (offset, value) => {
      const result = await extractBytes(bytes.with(offset, value)).catch((error) => error);
      if (result instanceof Error) expect(result).toBeInstanceOf(ArchiveError);
      else expect(await result.output.readFile(result.paths[0])).toEqual(NOTES);
    });
    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
