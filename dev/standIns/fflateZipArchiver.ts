import { unzipSync, zipSync, type UnzipFileInfo, type Zippable } from 'fflate';
import type { FileSystem } from '@/platform/files/types';
import type { ZipArchiver } from '@/platform/zip/types';
import { createZipEntry } from '@/platform/zip/zipEntry';
import { ZipError } from '@/platform/zip/ZipError';

interface SourceFile {
  uri: string;
  path: string;
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

async function listFileUris(fileSystem: FileSystem, uri: string): Promise<string[]> {
  if ((await fileSystem.getFileSize(uri)) !== null) return [uri];
  const names = await fileSystem.listDirectory(uri);
  const uris = await Promise.all(names.map((name) => listFileUris(fileSystem, `${uri}/${name}`)));
  return uris.flat();
}

async function listSourceFiles(fileSystem: FileSystem, sourceUri: string): Promise<SourceFile[]> {
  return (await listFileUris(fileSystem, sourceUri)).map((uri) => {
    const rootUri = uri === sourceUri ? getParentUri(sourceUri) : sourceUri;
    return { uri, path: uri.slice(rootUri.length + 1) };
  });
}

function readCentralDirectory(archive: Uint8Array): UnzipFileInfo[] {
  const files: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter: (file) => {
      files.push(file);
      return false;
    },
  });
  return files;
}

function isFile({ name }: UnzipFileInfo): boolean {
  return !name.endsWith('/');
}

/** Holds the whole archive in memory, and detects neither encryption nor a wrong checksum. */
export function createFflateZipArchiver(fileSystem: FileSystem): ZipArchiver {
  return {
    async createArchive(sourceUris, archiveUri, onProgress) {
      const sources = await Promise.all(sourceUris.map((uri) => listSourceFiles(fileSystem, uri)));
      const files = sources.flat();
      const contentByPath: Zippable = {};
      for (const [index, { uri, path }] of files.entries()) {
        contentByPath[path] = await fileSystem.readBytes(uri);
        onProgress?.((index + 1) / files.length);
      }
      await fileSystem.writeFile(archiveUri, zipSync(contentByPath, { level: 1 }));
    },

    async listEntries(archiveUri) {
      const files = await fileSystem
        .readBytes(archiveUri)
        .then(readCentralDirectory)
        .catch((cause: unknown) => {
          throw new ZipError('invalid', `Cannot read a zip archive at ${archiveUri}`, { cause });
        });
      return files.filter(isFile).map((file) => createZipEntry(file.name, file.originalSize));
    },

    async extractEntries(archiveUri, targetDirectory, { paths, onProgress } = {}) {
      try {
        const files = Object.entries(
          unzipSync(await fileSystem.readBytes(archiveUri), {
            filter: (file) => isFile(file) && (paths?.includes(file.name) ?? true),
          }),
        );
        for (const [index, [path, content]] of files.entries()) {
          const uri = `${targetDirectory}/${createZipEntry(path, content.length).relativeUri}`;
          await fileSystem.createDirectory(getParentUri(uri));
          await fileSystem.writeFile(uri, content);
          onProgress?.((index + 1) / files.length);
        }
      } catch (cause) {
        throw new ZipError('extractionFailed', `Cannot extract ${archiveUri}`, { cause });
      }
    },
  };
}
