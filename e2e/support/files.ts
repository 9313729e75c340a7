import { createSamplePicture } from '../../dev/sampleData/pictures';
import { getControl, pickFiles } from './actions';

export function createFile(name, content, mimeType = 'application/octet-stream') {
  return { name, mimeType, buffer: Buffer.from(content) };
}

function createPhotoFiles(count) {
  return Array.from({ length: count }, (_, index) =>
    createFile(`photo-${index}.png`, createSamplePicture(index + 1), 'image/png'),
  );
}

export async function addPhotos(page, count) {
  await pickFiles(page, 'Add photos or videos', createPhotoFiles(count));
  await getControl(page, `Photo ${count} of ${count}`).waitFor();
}

/** Returns the name and SHA-256 hash of each media file in the browser's stand-in file system. */
export function readMediaHashes(page) {
  return page.evaluate(async () => {
    const cache = await caches.open('files');
    const urls = (await cache.keys()).map(({ url }) => url).filter((url) => /\/media\/./.test(url));
    return Promise.all(
      urls.sort().map(async (url) => {
        const hash = await crypto.subtle.digest(
          'SHA-256',
          await (await cache.match(url)).arrayBuffer(),
        );
        return `${url.split('/').at(-1)} ${new Uint8Array(hash).join()}`;
      }),
    );
  });
}

export const VIDEO_PATH = require.resolve('./oneSecond.webm');

/** Deletes files from the stand-in file system without the app's knowledge. */
export function deleteStoredFiles(page, extension) {
  return page.evaluate(async (suffix) => {
    const cache = await caches.open('files');
    for (const { url } of await cache.keys()) {
      if (url.endsWith(suffix)) await cache.delete(url);
    }
  }, extension);
}
