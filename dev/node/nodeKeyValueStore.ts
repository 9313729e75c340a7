import fs from 'node:fs';
import type { KeyValueStore } from '@/platform/types';
import { runOperation } from './runOperation';

/** One file for each key. Renaming makes a write atomic, as AsyncStorage's are. */
export function createNodeKeyValueStore(directoryPath: string): KeyValueStore {
  fs.mkdirSync(directoryPath, { recursive: true });
  const getPath = (key: string): string => `${directoryPath}/${key}`;
  return {
    getItem: (key) =>
      runOperation(() =>
        fs.existsSync(getPath(key)) ? fs.readFileSync(getPath(key), 'utf8') : null,
      ),
    setItem: (key, value) =>
      runOperation(() => {
        fs.writeFileSync(`${getPath(key)}.tmp`, value);
        fs.renameSync(`${getPath(key)}.tmp`, getPath(key));
      }),
    removeItem: (key) => runOperation(() => fs.rmSync(getPath(key), { force: true })),
  };
}
