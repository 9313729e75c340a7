import fs from 'node:fs';
import { fileURLToPath as toPath, pathToFileURL } from 'node:url';
import type { FileSystem } from '@/platform/files/types';
import { runOperation } from './runOperation';

function readByteRange(path: string, offset: number, byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  const descriptor = fs.openSync(path, 'r');
  try {
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, offset));
  } finally {
    fs.closeSync(descriptor);
  }
}

export function createNodeFileSystem(rootPath: string): FileSystem {
  const rootUri = pathToFileURL(rootPath).href;
  return {
    documentDirectory: `${rootUri}/documents`,
    cacheDirectory: `${rootUri}/cache`,
    createDirectory: (uri) =>
      runOperation(() => void fs.mkdirSync(toPath(uri), { recursive: true })),
    listDirectory: (uri) =>
      runOperation(() => (fs.existsSync(toPath(uri)) ? [...fs.readdirSync(toPath(uri))] : [])),
    deleteEntry: (uri) =>
      runOperation(() => fs.rmSync(toPath(uri), { recursive: true, force: true })),
    getFileSize: (uri) =>
      runOperation(() => {
        const stats = fs.statSync(toPath(uri), { throwIfNoEntry: false });
        return stats?.isFile() ? stats.size : null;
      }),
    readBytes: (uri) => runOperation(() => new Uint8Array(fs.readFileSync(toPath(uri)))),
    readByteRange: (uri, offset, byteCount) =>
      runOperation(() => readByteRange(toPath(uri), offset, byteCount)),
    writeFile: (uri, content) => runOperation(() => fs.writeFileSync(toPath(uri), content)),
    copyFile: (sourceUri, targetUri) =>
      runOperation(() => fs.copyFileSync(toPath(sourceUri), toPath(targetUri))),
    moveFile: (sourceUri, targetUri) =>
      runOperation(() => fs.renameSync(toPath(sourceUri), toPath(targetUri))),
    getFreeByteCount: () =>
      runOperation(() => {
        const { bavail, bsize } = fs.statfsSync(rootPath);
        return bavail * bsize;
      }),
  };
}
