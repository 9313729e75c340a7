import { createContext } from 'react';
import type { HostInstance } from 'react-native';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { NativeViews } from '@/platform/types';
import type { DiaryManager } from '@/services/diary/DiaryManager';

/** What an entry point hands to the app. `diaryManager` carries the device adapters. */
export interface Dependencies {
  diaryManager: DiaryManager;
  nativeViews: NativeViews;
  /** Moves VoiceOver or TalkBack to `view`. A browser has no such API. */
  moveAccessibilityFocus?: (view: HostInstance) => void;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
