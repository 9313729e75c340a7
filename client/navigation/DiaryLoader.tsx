import { type ReactNode, useEffect } from 'react';
import { ErrorState } from '@/components/EmptyState';
import { CenteredOverlay } from '@/components/Layout';
import { Wreath } from '@/components/Wreath';
import { useDependencies } from '@/contexts/DependenciesContext';
import { DiaryProvider } from '@/contexts/DiaryContext';
import { useStore } from '@/hooks/useStore';
import { getUserMessage } from '@/lib/UserFacingError';
import { RecoveryButton } from '@/screens/backup/RecoveryButton';
import type { DiaryManager } from '@/services/diary/DiaryManager';
import { RootNavigator } from './RootNavigator';

function startOpening(diaryManager: DiaryManager): void {
  // A failure arrives through `diaryManager.state`.
  diaryManager.getDiary().catch(() => undefined);
}

/** Shows the app once the diary is open, or the reason why it is not. */
export function DiaryLoader(): ReactNode {
  const { diaryManager } = useDependencies();
  const state = useStore(diaryManager.state);
  useEffect(() => startOpening(diaryManager), [diaryManager]);

  switch (state.status) {
    case 'closed':
      return (
        <CenteredOverlay accessible role="progressbar" aria-label="Opening your diary">
          <Wreath size={120} />
        </CenteredOverlay>
      );
    case 'failed':
      return (
        <ErrorState
          title="Your diary couldn’t be opened"
          message={getUserMessage(
            state.error,
            'Nothing has been deleted. Try again, or restart your phone.',
          )}
          onRetry={() => startOpening(diaryManager)}
        >
          <RecoveryButton />
        </ErrorState>
      );
    case 'open':
      return (
        <DiaryProvider key={state.diary.directory} diary={state.diary}>
          <RootNavigator />
        </DiaryProvider>
      );
  }
}
