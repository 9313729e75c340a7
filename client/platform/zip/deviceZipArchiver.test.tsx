import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createDeviceZipArchiver } from './deviceZipArchiver';

const ARCHIVE_URI = 'file:///cache/Laurel%20backup.zip';
const ARCHIVE_PATH = '/cache/Laurel backup.zip';

const nativeModule = { addListener: jest.fn(), removeListeners: jest.fn() };
NativeModules.RNZipArchive = nativeModule;

const archiver = createDeviceZipArchiver();

function createNativeEntry(path, fields = {}) {
  return { path, size: 10, compressedSize: 8, isDirectory: false, isEncrypted: false, ...fields };
}

function emitProgress(progress) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: ARCHIVE_PATH });
}

beforeEach(() => {
  Object.assign(nativeModule, { zipFiles: jest.fn(), unzip: jest.fn(), listContents: jest.fn() });
});

describe('createArchive', () => {
  it('passes decoded paths to the native module', async () => {
    await archiver.createArchive(['file:///documents/my%20media'], ARCHIVE_URI);

    expect(nativeModule.zipFiles).toHaveBeenCalledWith(['/documents/my media'], ARCHIVE_PATH, 1);
  });

  it('reports only increasing progress', async () => {
    const onProgress = jest.fn();
    nativeModule.zipFiles.mockImplementation(async () =>
      [0, 0.5, 0.25, 1, 1].forEach(emitProgress),
    );

    await archiver.createArchive(['file:///documents/media'], ARCHIVE_URI, onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});

describe('listEntries', () => {
  it('lists files and omits directories', async () => {
    nativeModule.listContents.mockResolvedValue([
      createNativeEntry('runs/', { isDirectory: true }),
      createNativeEntry('runs/100% #1.gpx', { size: 5e9 }),
    ]);

    expect(await archiver.listEntries(ARCHIVE_URI)).toEqual([
      { path: 'runs/100% #1.gpx', relativeUri: 'runs/100%25%20%231.gpx', byteCount: 5e9 },
    ]);
  });

  it.each(['../diary.db', 'media/../../diary.db', '..\\diary.db', '/diary.db', 'C:\\diary.db'])(
    'rejects the entry path %s',
    async (path) => {
      nativeModule.listContents.mockResolvedValue([createNativeEntry(path)]);

      await expect(archiver.listEntries(ARCHIVE_URI)).rejects.toMatchObject({ code: 'unsafePath' });
    },
  );

  it('rejects an encrypted archive', async () => {
    nativeModule.listContents.mockResolvedValue([
      createNativeEntry('a.gpx', { isEncrypted: true }),
    ]);

    await expect(archiver.listEntries(ARCHIVE_URI)).rejects.toMatchObject({ code: 'encrypted' });
  });

  it('rejects an unreadable archive as invalid', async () => {
    nativeModule.listContents.mockRejectedValue(new Error('failed to open zip file'));

    await expect(archiver.listEntries(ARCHIVE_URI)).rejects.toMatchObject({ code: 'invalid' });
  });
});

describe('extractEntries', () => {
  it.each([
    [undefined, null],
    [['a.gpx'], ['a.gpx']],
  ])('passes the paths %j as the selection %j', async (paths, selection) => {
    await archiver.extractEntries(ARCHIVE_URI, 'file:///cache/output', { paths });

    expect(nativeModule.unzip).toHaveBeenCalledWith(
      ARCHIVE_PATH,
      '/cache/output',
      'UTF-8',
      selection,
    );
  });

  it('extracts nothing for an empty selection', async () => {
    await archiver.extractEntries(ARCHIVE_URI, 'file:///cache/output', { paths: [] });

    expect(nativeModule.unzip).not.toHaveBeenCalled();
  });

  it('rejects with extractionFailed when a write fails', async () => {
    nativeModule.unzip.mockRejectedValue(new Error('failed to write extracted file'));

    const extraction = archiver.extractEntries(ARCHIVE_URI, 'file:///cache/output');

    await expect(extraction).rejects.toMatchObject({ code: 'extractionFailed' });
  });
});
