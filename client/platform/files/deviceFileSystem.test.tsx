// jest-expo supplies the in-memory native module that expo-file-system publishes.
import { createDeviceFileSystem } from './deviceFileSystem';

const fileSystem = createDeviceFileSystem();
const directory = `${fileSystem.documentDirectory}/diaries/first`;
const fileUri = `${directory}/photo.jpg`;
const targetUri = `${directory}/target.jpg`;
const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

beforeEach(async () => {
  await fileSystem.deleteEntry(directory);
  await fileSystem.createDirectory(directory);
  await fileSystem.writeFile(fileUri, BYTES);
});

it.each(['documentDirectory', 'cacheDirectory'])('has no trailing slash in %s', (name) => {
  expect(fileSystem[name]).toMatch(/^file:.*[^/]$/);
});

it('keeps the contents when an existing directory is created again', async () => {
  await fileSystem.createDirectory(directory);

  expect(await fileSystem.listDirectory(directory)).toEqual(['photo.jpg']);
});

it('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory(`${directory}/missing`)).toEqual([]);
});

it.each([
  ['a file', fileUri, 5],
  ['a directory', directory, null],
  ['a missing file', targetUri, null],
])('returns the size of %s', async (_description, uri, expectedSize) => {
  expect(await fileSystem.getFileSize(uri)).toBe(expectedSize);
});

it.each([
  ['a file', fileUri],
  ['a directory tree', directory],
])('deletes %s', async (_description, uri) => {
  await fileSystem.deleteEntry(uri);

  expect(await fileSystem.getFileSize(fileUri)).toBeNull();
});

it('reads a byte range up to the end of the file', async () => {
  expect([...(await fileSystem.readByteRange(fileUri, 3, 10))]).toEqual([4, 5]);
});

it.each(['copyFile', 'moveFile'])('replaces an existing target in %s', async (methodName) => {
  await fileSystem.writeFile(targetUri, 'stale');

  await fileSystem[methodName](fileUri, targetUri);

  expect([...(await fileSystem.readBytes(targetUri))]).toEqual([...BYTES]);
});

it('removes the source of a moved file', async () => {
  await fileSystem.moveFile(fileUri, targetUri);

  expect(await fileSystem.listDirectory(directory)).toEqual(['target.jpg']);
});
