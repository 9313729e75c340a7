import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { getUserMessage } from '@/lib/UserFacingError';
import type { Adapters } from '@/platform/types';
import type { Diary } from '@/services/diary/types';
import { type ShowToast, useToast } from './ToastContext';
import { TodayProvider } from './TodayContext';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: { errorMessage?: string };
  }
}

const DEFAULT_ERROR_MESSAGE = 'That couldn’t be saved. Nothing was changed.';

const DiaryContext = createContext<Diary | null>(null);

function createQueryClient(showToast: ShowToast, { logError }: Adapters): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: logError }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, { meta }) => {
        logError(error);
        showToast(getUserMessage(error, meta?.errorMessage ?? DEFAULT_ERROR_MESSAGE), 'error');
      },
    }),
    defaultOptions: {
      // The data is local: it is available offline, and stale only after a write.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function DiaryProvider({ diary, children }: PropsWithChildren<{ diary: Diary }>): ReactNode {
  const showToast = useToast();
  const [queryClient] = useState(() => createQueryClient(showToast, diary.adapters));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <DiaryContext value={diary}>
      <QueryClientProvider client={queryClient}>
        <TodayProvider getCurrentTime={diary.adapters.getCurrentTime}>{children}</TodayProvider>
      </QueryClientProvider>
    </DiaryContext>
  );
}

export function useDiary(): Diary {
  return useRequiredContext(DiaryContext, 'DiaryProvider');
}
