import type { ZipEntry } from './types';
import { ZipError } from './ZipError';

const ABSOLUTE_PATH_PATTERN = /^([\\/]|[a-z]:)/i;

function isSafePath(path: string): boolean {
  const hasParentSegment = path.split(/[\\/]/).includes('..');
  return !hasParentSegment && !ABSOLUTE_PATH_PATTERN.test(path) && !path.includes('\0');
}

/** Throws `ZipError` when `path` could leave the directory that it is extracted to. */
export function createZipEntry(path: string, byteCount: number): ZipEntry {
  if (!isSafePath(path)) {
    throw new ZipError('unsafePath', `Entry path must stay in the target directory, got ${path}`);
  }
  return { path, relativeUri: path.split('/').map(encodeURIComponent).join('/'), byteCount };
}
