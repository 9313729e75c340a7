import { useSyncExternalStore } from 'react';
import type { ReadonlyStore } from '@/lib/store';

export function useStore<State>({ subscribe, getState }: ReadonlyStore<State>): State {
  return useSyncExternalStore(subscribe, getState);
}

/** Renders again only when the selected value changes. `selectValue` must not build an object. */
export function useStoreValue<State, Value>(
  { subscribe, getState }: ReadonlyStore<State>,
  selectValue: (state: State) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => selectValue(getState()));
}
