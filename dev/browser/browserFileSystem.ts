import type { FileSystem } from '@/platform/files/types';

async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileServiceWorker.js');
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve);
    active?.postMessage('claim');
  });
}

/** Keeps each file as a Cache Storage entry, and each directory as an entry that ends in "/". */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  await startServiceWorker();
  const cache = await caches.open('files');

  async function listDescendants(uri: string): Promise<string[]> {
    return (await cache.keys()).map(({ url }) => url).filter((url) => url.startsWith(`${uri}/`));
  }

  async function readBlob(uri: string): Promise<Blob> {
    const response = uri.startsWith('blob:') ? await fetch(uri) : await cache.match(uri);
    if (!response) throw new Error(`ENOENT: no file at ${uri}`);
    return response.blob();
  }

  const readBytes = async (blob: Blob): Promise<Uint8Array> =>
    new Uint8Array(await blob.arrayBuffer());
  const copyFile = async (sourceUri: string, targetUri: string): Promise<void> =>
    cache.put(targetUri, new Response(await readBlob(sourceUri)));

  return {
    documentDirectory: `${location.origin}/files/documents`,
    cacheDirectory: `${location.origin}/files/cache`,
    createDirectory: (uri) => cache.put(`${uri}/`, new Response()),
    async listDirectory(uri) {
      const paths = (await listDescendants(uri)).map((url) => url.slice(uri.length + 1));
      return [...new Set(paths.map((path) => path.replace(/\/.*/, '')))].filter(Boolean);
    },
    async deleteEntry(uri) {
      await Promise.all([uri, ...(await listDescendants(uri))].map((url) => cache.delete(url)));
    },
    getFileSize: async (uri) => ((await cache.match(uri)) ? (await readBlob(uri)).size : null),
    readBytes: async (uri) => readBytes(await readBlob(uri)),
    readByteRange: async (uri, offset, byteCount) =>
      readBytes((await readBlob(uri)).slice(offset, offset + byteCount)),
    writeFile: (uri, content) => cache.put(uri, new Response(content.slice())),
    copyFile,
    async moveFile(sourceUri, targetUri) {
      await copyFile(sourceUri, targetUri);
      await cache.delete(sourceUri);
    },
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
