import { createContext } from 'react';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { NativeViews } from '@/platform/types';
import type { DiaryManager } from '@/services/diary/DiaryManager';

/** What an entry point hands to the app. `diaryManager` carries the device adapters. */
export interface Dependencies {
  diaryManager: DiaryManager;
  nativeViews: NativeViews;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
