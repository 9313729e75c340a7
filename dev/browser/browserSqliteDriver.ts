import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import type { FileSystem } from '@/platform/files/types';
import { createExpoConnection } from '@/platform/sqlite/expoSqliteDriver';
import type { SqliteDriver } from '@/platform/sqlite/types';
import { withCopiedBlobs } from './withCopiedBlobs';

const URIS_KEY = 'dev.databaseUris';
/** The header bytes that select WAL mode, which an in-memory database does not support. */
const FILE_FORMAT_OFFSET = 18;
// WAL mode needs the exclusive lock here, and each write to the browser's storage is slow.
const BROWSER_PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA synchronous = OFF;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -100000`;

function getDatabaseName(uri: string): string {
  return uri.split('/').slice(-2).join('-');
}

/** The browser build has room for six files, so delete the databases whose marker is gone. */
async function deleteOrphanedDatabases(fileSystem: FileSystem, openingUri: string): Promise<void> {
  const keptUris = new Set([openingUri]);
  for (const uri of JSON.parse(localStorage.getItem(URIS_KEY) ?? '[]') as string[]) {
    if ((await fileSystem.getFileSize(uri)) === null)
      await deleteDatabaseAsync(getDatabaseName(uri));
    else keptUris.add(uri);
  }
  localStorage.setItem(URIS_KEY, JSON.stringify([...keptUris]));
}

async function loadContent(destDatabase: SQLiteDatabase, bytes: Uint8Array): Promise<void> {
  bytes.set([1, 1], FILE_FORMAT_OFFSET);
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
}

/**
 * expo-sqlite's browser build keeps its databases outside `fileSystem`. An empty file at `uri` marks
 * one as existing, and a file with content, such as a restored backup's, is loaded on opening.
 */
export function createBrowserSqliteDriver(fileSystem: FileSystem): SqliteDriver {
  return {
    async openConnection(uri) {
      await deleteOrphanedDatabases(fileSystem, uri);
      const database = await openDatabaseAsync(getDatabaseName(uri));
      try {
        if (await fileSystem.getFileSize(uri))
          await loadContent(database, await fileSystem.readBytes(uri));
        await fileSystem.writeFile(uri, '');
        await database.execAsync(BROWSER_PRAGMAS);
      } catch (error) {
        await database.closeAsync();
        throw error;
      }
      return {
        ...withCopiedBlobs(createExpoConnection(database)),
        exportDatabase: async (targetUri) =>
          fileSystem.writeFile(targetUri, await database.serializeAsync()),
      };
    },
  };
}
