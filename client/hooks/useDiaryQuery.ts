import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDiary } from '@/contexts/DiaryContext';
import type { DatabaseTask, Orm } from '@/db/database';
import type { Diary } from '@/services/diary/types';

export type Mutation<Variables = void, Result = void> = UseMutationResult<Result, Error, Variables>;

/** Marks every query as stale, and reloads those on screen. */
export async function reloadQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would let a first load that began before the write count as fresh.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

/**
 * Reads from the database. The last result stays visible while a changed `queryKey` loads, and a
 * covered screen reloads only when it is shown again.
 */
export function useDiaryQuery<Data>(
  queryKey: QueryKey,
  task: DatabaseTask<Data>,
): UseQueryResult<Data> {
  const { database } = useDiary();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => database.runQuery(task),
    placeholderData: keepPreviousData,
    subscribed: isFocused,
  });
}

/**
 * Runs a service that changes the diary. Every query then counts as stale, so no screen can show an
 * old figure. A failure shows a toast, with `errorMessage` unless the error has its own.
 */
export function useDiaryMutation<Variables = void, Result = void>(
  runService: (diary: Diary, variables: Variables) => Promise<Result>,
  errorMessage?: string,
): Mutation<Variables, Result> {
  const diary = useDiary();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => runService(diary, variables),
    onSettled: () => reloadQueries(queryClient),
    meta: { errorMessage },
  });
}

/** A `useDiaryMutation` that is one transaction. */
export function useTransaction<Variables = void, Result = void>(
  task: (orm: Orm, variables: Variables) => Promise<Result>,
): Mutation<Variables, Result> {
  return useDiaryMutation(({ database }, variables) =>
    database.runTransaction((orm) => task(orm, variables)),
  );
}

/** Calls a device API without changing the diary. A failure shows a toast. */
export function useDeviceAction<Variables = void, Result = void>(
  runAction: (diary: Diary, variables: Variables) => Promise<Result>,
  errorMessage: string,
): Mutation<Variables, Result> {
  const diary = useDiary();
  return useMutation({
    mutationFn: (variables) => runAction(diary, variables),
    meta: { errorMessage },
  });
}
