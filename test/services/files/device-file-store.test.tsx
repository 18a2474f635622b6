// Runs expo-file-system's TypeScript on the in-memory native module that the package ships for Jest.
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceFileStore } from '@/services/files/device-file-store';

import { documentTree, mockDocumentCreation, mockTreePicker, persistedGrants } from './mock-document-tree';

jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: async (uri) => new (require('expo-file-system').Directory)(uri).list().map(({ name }) => name),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../../modules/document-tree', () => require('./mock-document-tree'));

const encodeText = (text) => new TextEncoder().encode(text);
const decodeText = (bytes) => Buffer.from(bytes).toString();

function createFile(uri, text) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function pickDirectoryAt(uri) {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(new Directory(uri));
}

beforeEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

afterEach(() => jest.restoreAllMocks());

describe('libraryDirectory on iOS', () => {
  test('is Documents, which holds none of the private files', async () => {
    const { libraryDirectory, privateDirectory } = createDeviceFileStore();
    createFile(`${Paths.document.uri}groove.mid`, 'notes');
    await privateDirectory.writeFile('index', encodeText('private'));
    expect(await libraryDirectory.listDirectory('')).toEqual(['groove.mid']);
  });

  test('reads a name with brackets, spaces and a percent sign through one fully encoded URI', async () => {
    createFile(`${Paths.document.uri}Live%20%5B1999%5D/100%25%20%231.mid`, 'notes');
    const bytes = await createDeviceFileStore().libraryDirectory.readFile('Live [1999]/100% #1.mid');
    expect(decodeText(bytes)).toBe('notes');
  });

  test('getEntryInfo distinguishes files, directories and missing paths', async () => {
    const { libraryDirectory } = createDeviceFileStore();
    await libraryDirectory.createFile('Songs/a.mid', encodeText('notes'));
    expect(await libraryDirectory.getEntryInfo('Songs/a.mid')).toMatchObject({ isDirectory: false, size: 5 });
    expect(await libraryDirectory.getEntryInfo('Songs')).toMatchObject({ isDirectory: true });
    expect(await libraryDirectory.getEntryInfo('Songs/b.mid')).toBeNull();
  });

  test('listEntries describes each file and directory', async () => {
    const { libraryDirectory } = createDeviceFileStore();
    await libraryDirectory.createFile('Pack/Live [1]/a.mid', encodeText('notes'));
    expect(await libraryDirectory.listEntries('Pack')).toMatchObject([{ name: 'Live [1]', isDirectory: true }]);
    expect(await libraryDirectory.listEntries('Pack/Live [1]')).toMatchObject([{ name: 'a.mid', size: 5 }]);
  });

  test('replaceFile keeps the old content when the write fails', async () => {
    const file = createFile(`${Paths.document.uri}a.mid`, 'old');
    jest.spyOn(File.prototype, 'open').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    const { libraryDirectory } = createDeviceFileStore();
    await expect(libraryDirectory.replaceFile('a.mid', encodeText('new'))).rejects.toThrow('No space');
    expect([await libraryDirectory.listDirectory(''), file.textSync()]).toEqual([['a.mid'], 'old']);
  });

  test('readFileRange stops at the end of the file', async () => {
    createFile(`${Paths.document.uri}a.sng`, '0123456789');
    expect(decodeText(await createDeviceFileStore().libraryDirectory.readFileRange('a.sng', 7, 100))).toBe('789');
  });

  test('createFile rejects an existing path', async () => {
    const file = createFile(`${Paths.document.uri}a.mid`, 'original');
    const { libraryDirectory } = createDeviceFileStore();
    await expect(libraryDirectory.createFile('a.mid', encodeText('new'))).rejects.toThrow('already exists');
    expect(file.textSync()).toBe('original');
  });

  test('replaceFile replaces the content', async () => {
    const file = createFile(`${Paths.document.uri}backup.json`, 'the old content');
    await createDeviceFileStore().libraryDirectory.replaceFile('backup.json', encodeText('new'));
    expect(file.textSync()).toBe('new');
  });

  test('createFileFromChunks joins the chunks', async () => {
    const { libraryDirectory } = createDeviceFileStore();
    await libraryDirectory.createFileFromChunks('Song/song.ogg', async (appendChunk) => {
      await appendChunk(encodeText('one'));
      await appendChunk(encodeText('two'));
    });
    expect(decodeText(await libraryDirectory.readFile('Song/song.ogg'))).toBe('onetwo');
  });

  test('createFileFromChunks leaves no file when the producer rejects', async () => {
    const { libraryDirectory } = createDeviceFileStore();
    const result = libraryDirectory.createFileFromChunks('song.ogg', async (appendChunk) => {
      await appendChunk(encodeText('one'));
      throw new Error('Archive is truncated');
    });
    await expect(result).rejects.toThrow('Archive is truncated');
    expect(await libraryDirectory.getEntryInfo('song.ogg')).toBeNull();
  });
});

describe('privateDirectory', () => {
  test('appendFile creates the file and its parents, then extends it', async () => {
    const { privateDirectory } = createDeviceFileStore();
    await privateDirectory.appendFile('pack/a.wav', encodeText('one'));
    await privateDirectory.appendFile('pack/a.wav', encodeText('two'));
    expect(decodeText(await privateDirectory.readFile('pack/a.wav'))).toBe('onetwo');
  });

  test('moveEntry replaces a target directory instead of nesting in it', async () => {
    // The package's mock always nests. The Swift and Kotlin code renames when the destination does not exist.
    jest.spyOn(Directory.prototype, 'move').mockImplementation(async function moveDirectory(destination) {
      if (destination.exists) this.moveSync(destination);
      else this.rename(destination.name);
    });
    const { privateDirectory } = createDeviceFileStore();
    await privateDirectory.writeFile('pack/old.wav', encodeText('old'));
    await privateDirectory.writeFile('staging/new.wav', encodeText('new'));
    await privateDirectory.moveEntry('staging', 'pack');
    expect(await privateDirectory.listDirectory('')).toEqual(['pack']);
    expect(await privateDirectory.listDirectory('pack')).toEqual(['new.wav']);
  });

  test('deleteEntry accepts a missing path', async () => {
    await expect(createDeviceFileStore().privateDirectory.deleteEntry('missing')).resolves.toBeUndefined();
  });
});

describe('opened files', () => {
  test('a file that is opened in place is staged and stays', async () => {
    const original = createFile('file:///provider/Inbox/Live%20%231.mid', 'notes');
    const fileStore = createDeviceFileStore();
    const [stagedPath] = await fileStore.stageOpenedFiles([original.uri]);
    expect(decodeText(await fileStore.privateDirectory.readFile(stagedPath))).toBe('notes');
    expect(original.exists).toBe(true);
  });

  test('the copy that iOS puts in the inbox is deleted once it is staged', async () => {
    const copy = createFile(`${Paths.document.uri}Inbox/groove.mid`, 'notes');
    expect(await createDeviceFileStore().stageOpenedFiles([copy.uri])).toEqual(['import/0/groove.mid']);
    expect(copy.exists).toBe(false);
  });
});

describe('pickers', () => {
  function pickFileAt(uri, text) {
    const file = createFile(uri, text);
    getDocumentAsync.mockResolvedValue({ assets: [{ uri }], canceled: false });
    return file;
  }

  test('a picked file is copied under another name and its original stays', async () => {
    const original = pickFileAt('file:///picked/groove.mid', 'notes');
    const fileStore = createDeviceFileStore();
    const [stagedPath] = await fileStore.pickFiles();
    await fileStore.moveToLibrary(stagedPath, 'Imports/groove-2.mid');
    expect(stagedPath).toBe('import/0/groove.mid');
    expect(decodeText(await fileStore.libraryDirectory.readFile('Imports/groove-2.mid'))).toBe('notes');
    expect([original.uri, original.exists]).toEqual(['file:///picked/groove.mid', true]);
  });

  test('moveToLibrary rejects an existing path', async () => {
    const existingFile = createFile(`${Paths.document.uri}groove.mid`, 'original');
    pickFileAt('file:///picked/groove.mid', 'new');
    const fileStore = createDeviceFileStore();
    const [stagedPath] = await fileStore.pickFiles();
    await expect(fileStore.moveToLibrary(stagedPath, 'groove.mid')).rejects.toThrow('already exists');
    expect(existingFile.textSync()).toBe('original');
  });

  test('a picked directory is copied with its nested files', async () => {
    createFile('file:///picked/Pack/Song/notes.chart', 'chart');
    pickDirectoryAt('file:///picked/Pack/');
    const fileStore = createDeviceFileStore();
    const { stagedPath } = await fileStore.pickDirectory();
    await fileStore.moveToLibrary(stagedPath, 'Pack');
    expect(decodeText(await fileStore.libraryDirectory.readFile('Pack/Song/notes.chart'))).toBe('chart');
  });

  test('a move that fails midway leaves nothing in the library', async () => {
    createFile('file:///picked/Pack/a.mid', 'notes');
    pickDirectoryAt('file:///picked/Pack/');
    const fileStore = createDeviceFileStore();
    const { stagedPath } = await fileStore.pickDirectory();
    jest.spyOn(Directory.prototype, 'move').mockImplementationOnce(async () => {
      createFile(`${Paths.document.uri}Pack/a.mid`, 'no');
      throw new Error('No space left');
    });
    await expect(fileStore.moveToLibrary(stagedPath, 'Pack')).rejects.toThrow('No space left');
    expect(await fileStore.libraryDirectory.getEntryInfo('Pack')).toBeNull();
  });

  test('a directory inside Documents is not copied', async () => {
    pickDirectoryAt(`${Paths.document.uri.replace('///', '///private/')}Songs/`);
    expect(await createDeviceFileStore().pickDirectory()).toBe('alreadyInLibrary');
  });

  test('a cancelled file picker yields no entry', async () => {
    getDocumentAsync.mockResolvedValue({ assets: null, canceled: true });
    expect(await createDeviceFileStore().pickFiles()).toEqual([]);
  });

  test('a failed file picker rejects', async () => {
    getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));
    await expect(createDeviceFileStore().pickFiles()).rejects.toThrow('Failed to read');
  });

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('%s is a cancellation', async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));
    expect(await createDeviceFileStore().pickDirectory()).toBe('cancelled');
  });

  test('any other picker error is passed on', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No view controller'));
    await expect(createDeviceFileStore().pickDirectory()).rejects.toThrow('No view controller');
  });
});

describe('libraryDirectory on Android', () => {
  const TREE_URI = 'content://com.android.externalstorage.documents/tree/primary%3AMusic%2FDrums';
  const ROOT_URI = `${TREE_URI}/document/primary%3AMusic%2FDrums`;

  async function createChosenStore() {
    mockTreePicker(TREE_URI);
    const fileStore = createDeviceFileStore();
    await fileStore.chooseLibraryDirectory();
    return fileStore;
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockDocumentCreation();
  });

  test('is not chosen at first', async () => {
    expect(await createDeviceFileStore().getLibraryLocation()).toEqual({ status: 'notChosen' });
  });

  test('stays chosen after a restart', async () => {
    await createChosenStore();
    expect(await createDeviceFileStore().getLibraryLocation()).toEqual({ status: 'chosen', directoryName: 'Drums' });
  });

  test('is inaccessible when the provider no longer reports it', async () => {
    const fileStore = await createChosenStore();
    new Directory(ROOT_URI).delete();
    expect(await fileStore.getLibraryLocation()).toEqual({ status: 'inaccessible', directoryName: 'Drums' });
  });

  test('keeps its directory when one with opaque document ids is picked', async () => {
    const fileStore = await createChosenStore();
    pickDirectoryAt('content://com.example.cloud.documents/tree/acc%3D1%3Bdoc%3D7/');
    expect(await fileStore.chooseLibraryDirectory()).toBe('unsupported');
    expect(fileStore.libraryDirectory.getUri('')).toBe(ROOT_URI);
  });

  test('lists a nested directory with one provider query', async () => {
    const { libraryDirectory } = await createChosenStore();
    await libraryDirectory.createFile('AC DC/Café 100%.mid', encodeText('notes'));
    const listChildren = jest.spyOn(documentTree, 'listChildren');
    const findDocument = jest.spyOn(documentTree, 'findDocument');
    expect(await libraryDirectory.listEntries('AC DC')).toEqual([
      { name: 'Café 100%.mid', isDirectory: false, size: 5, modifiedAtMs: expect.any(Number) },
    ]);
    expect(listChildren.mock.calls).toEqual([[`${ROOT_URI}%2FAC%20DC`]]);
    expect(findDocument).not.toHaveBeenCalled();
  });

  test('reads a range without a FileHandle, which would leak its descriptor', async () => {
    const { libraryDirectory } = await createChosenStore();
    await libraryDirectory.createFile('a.sng', encodeText('0123456789'));
    const open = jest.spyOn(File.prototype, 'open');
    expect(decodeText(await libraryDirectory.readFileRange('a.sng', 7, 100))).toBe('789');
    expect(open).not.toHaveBeenCalled();
  });

  test('replaceFile leaves only the new content', async () => {
    const { libraryDirectory } = await createChosenStore();
    await libraryDirectory.createFile('Grooves/a.mid', encodeText('the old content'));
    await libraryDirectory.replaceFile('Grooves/a.mid', encodeText('new'));
    expect(await libraryDirectory.listDirectory('Grooves')).toEqual(['a.mid']);
    expect(decodeText(await libraryDirectory.readFile('Grooves/a.mid'))).toBe('new');
  });

  test('keeps its grant through 200 directory imports', async () => {
    const fileStore = await createChosenStore();
    for (let index = 0; index < 200; index++) {
      mockTreePicker(`${TREE_URI}%2F${index}`);
      await fileStore.pickDirectory();
    }
    expect(persistedGrants).toEqual([TREE_URI, `${TREE_URI}%2F199`]);
  });

  test('addresses a file in the root of an SD card without a separator', async () => {
    const cardUri = 'content://com.android.externalstorage.documents/tree/1A2B-3C4D%3A';
    pickDirectoryAt(`${cardUri}/`);
    const fileStore = createDeviceFileStore();
    await fileStore.chooseLibraryDirectory();
    expect(fileStore.libraryDirectory.getUri('a.mid')).toBe(`${cardUri}/document/1A2B-3C4D%3Aa.mid`);
  });

  test('creates a directory and a file through their parent documents', async () => {
    const { libraryDirectory } = await createChosenStore();
    await libraryDirectory.createFile('Starters/notes.chart', encodeText('chart'));
    expect(Directory.prototype.createDirectory).toHaveBeenCalledWith('Starters');
    expect(Directory.prototype.createFile).toHaveBeenCalledWith('._notes.chart', 'application/octet-stream');
    expect(new File(`${ROOT_URI}%2FStarters%2Fnotes.chart`).textSync()).toBe('chart');
  });
});

describe('readAsset', () => {
  const createAsset = (localUri) => ({ downloadAsync: async () => ({ localUri }) });

  test('reads the local file of the asset', async () => {
    jest.spyOn(Asset, 'fromModule').mockReturnValue(createAsset(createFile('file:///bundle/kick.wav', 'sample').uri));
    expect(decodeText(await createDeviceFileStore().readAsset(7))).toBe('sample');
  });

  test('extracts an image that Android reports by its resource name', async () => {
    jest.spyOn(Asset, 'fromModule').mockReturnValue(createAsset('assets_album'));
    jest.spyOn(Asset, 'fromURI').mockReturnValue(createAsset(createFile('file:///extracted/album', 'image').uri));
    expect(decodeText(await createDeviceFileStore().readAsset(7))).toBe('image');
    expect(Asset.fromURI).toHaveBeenCalledWith('assets_album');
  });
});
