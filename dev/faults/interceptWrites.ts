import type { NodeAdapters } from '../node/nodeAdapters';

const WRITE_STATEMENT_PATTERN = /^(begin|insert|update|delete|commit)/i;

/**
 * Calls `injectFault` with a rising index at each write to the database, a file or a key. A file is
 * partly written by then. Throwing from `injectFault` fails that write.
 */
export function interceptWrites(
  adapters: NodeAdapters,
  injectFault: (writeIndex: number) => void,
): void {
  const fileSystem = { ...adapters.fileSystem };
  const keyValueStore = { ...adapters.keyValueStore };
  let writeCount = 0;

  async function runWrite(write: () => Promise<void>): Promise<void> {
    injectFault(writeCount++);
    await write();
  }

  adapters.sqlite.beforeStatement = (sql) => {
    if (WRITE_STATEMENT_PATTERN.test(sql)) injectFault(writeCount++);
  };
  adapters.keyValueStore.setItem = (key, value) =>
    runWrite(() => keyValueStore.setItem(key, value));
  adapters.fileSystem.createDirectory = (uri) => runWrite(() => fileSystem.createDirectory(uri));
  adapters.fileSystem.moveFile = (sourceUri, targetUri) =>
    runWrite(() => fileSystem.moveFile(sourceUri, targetUri));
  adapters.fileSystem.copyFile = async (sourceUri, targetUri) => {
    await adapters.fileSystem.writeFile(targetUri, await fileSystem.readBytes(sourceUri));
  };
  adapters.fileSystem.writeFile = async (uri, content) => {
    await fileSystem.writeFile(uri, content.slice(0, content.length / 2));
    await runWrite(() => fileSystem.writeFile(uri, content));
  };
}
