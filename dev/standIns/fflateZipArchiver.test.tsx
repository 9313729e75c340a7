import { strToU8, zipSync } from 'fflate';
import { createDeviceFileSystem } from '@/platform/files/deviceFileSystem';
import { createFflateZipArchiver } from './fflateZipArchiver';

const fileSystem = createDeviceFileSystem();
const archiver = createFflateZipArchiver(fileSystem);
const directory = `${fileSystem.cacheDirectory}/zip`;
const archiveUri = `${directory}/archive.zip`;
const outputDirectory = `${directory}/output`;
const ARCHIVE = zipSync({ 'first run.gpx': strToU8('<gpx/>'), 'profile.csv': strToU8('id') });

beforeEach(() => fileSystem.createDirectory(`${directory}/media/thumbnails`));
afterEach(() => fileSystem.deleteEntry(directory));

it('stores a source file and the contents of a source directory at the root', async () => {
  await fileSystem.writeFile(`${directory}/media/thumbnails/a.jpg`, 'jpg');
  await fileSystem.writeFile(`${directory}/manifest.json`, '{}');

  await archiver.createArchive([`${directory}/media`, `${directory}/manifest.json`], archiveUri);

  expect(await archiver.listEntries(archiveUri)).toMatchObject([
    { path: 'thumbnails/a.jpg', byteCount: 3 },
    { path: 'manifest.json', byteCount: 2 },
  ]);
});

it('extracts only the selected entries', async () => {
  await fileSystem.writeFile(archiveUri, ARCHIVE);

  await archiver.extractEntries(archiveUri, outputDirectory, { paths: ['profile.csv'] });

  expect(await fileSystem.listDirectory(outputDirectory)).toEqual(['profile.csv']);
});

it('extracts an entry to its relativeUri', async () => {
  await fileSystem.writeFile(archiveUri, ARCHIVE);
  const [entry] = await archiver.listEntries(archiveUri);

  await archiver.extractEntries(archiveUri, outputDirectory);

  expect(await fileSystem.getFileSize(`${outputDirectory}/${entry.relativeUri}`)).toBe(6);
});

it.each([
  ['a truncated archive', ARCHIVE.slice(0, -30), 'invalid'],
  ['a text file', strToU8('This file is not a zip archive.'), 'invalid'],
  ['an empty file', new Uint8Array(), 'invalid'],
  ['an entry outside the target directory', zipSync({ '../a.gpx': strToU8('') }), 'unsafePath'],
])('refuses to list %s', async (_description, content, code) => {
  await fileSystem.writeFile(archiveUri, content);

  await expect(archiver.listEntries(archiveUri)).rejects.toMatchObject({ code });
});
