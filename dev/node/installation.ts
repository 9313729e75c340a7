import fs from 'node:fs';
import os from 'node:os';

import { DiaryManager } from '@/services/diary/DiaryManager';
import type { Diary } from '@/services/diary/types';

import { createNodeAdapters, type NodeAdapters } from './nodeAdapters';

const CURRENT_TIME = Date.parse('2026-10-08T12:00:00+02:00');

export interface Installation {
  rootPath: string;
  adapters: NodeAdapters;
  diaryManager: DiaryManager;
  diary: Diary;
}

/** Launches the services on the files under `rootPath`, and closes them when `task` settles. */
export async function withInstallation<Result>(
  rootPath: string,
  task: (installation: Installation) => Promise<Result>,
): Promise<Result> {
  const adapters = createNodeAdapters(rootPath, CURRENT_TIME);
  const diaryManager = new DiaryManager(adapters);
  try {
    return await task({ rootPath, adapters, diaryManager, diary: await diaryManager.getDiary() });
  } finally {
    await diaryManager.closeDiary();
  }
}

export async function withTemporaryDirectory<Result>(
  task: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = fs.mkdtempSync(`${os.tmpdir()}/laurel-`);
  try {
    return await task(path);
  } finally {
    fs.rmSync(path, { recursive: true });
  }
}
