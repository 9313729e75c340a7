import { useQuery } from '@tanstack/react-query';
import { useDiary } from '@/contexts/DiaryContext';
import type { LocationAccess } from '@/platform/location/types';
import { type Mutation, useDeviceAction } from './useDiaryQuery';
import { useForegroundEffect } from './useForegroundEffect';

/** Undefined until it is known. It follows a change that the user makes in the system's settings. */
export function useLocationAccess(): LocationAccess | undefined {
  const { location } = useDiary().adapters;
  const { data, refetch } = useQuery({
    queryKey: ['locationAccess'],
    queryFn: () => location.getAccess(),
  });
  useForegroundEffect(() => void refetch());
  return data;
}

export function useOpenLocationSettings(): Mutation {
  return useDeviceAction(
    ({ adapters }) => adapters.location.openSettings(),
    'Settings couldn’t be opened.',
  );
}
