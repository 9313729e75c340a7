import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useStore } from '@/hooks/useStore';
import { createStore, type Store } from '@/lib/store';

type Layers = ReadonlyMap<string, ReactNode>;

const OverlayContext = createContext<Store<Layers> | null>(null);

/**
 * Draws sheets and dialogs above the navigator, in the same native window. A native modal would
 * cover toasts, and iOS cannot present a picker or a second modal while one is closing.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(() => createStore<Layers>(new Map()));
  const layers = [['app', children] as const, ...useStore(store)];
  return (
    <OverlayContext value={store}>
      {layers.map(([key, content], index) => (
        <View
          key={key}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          aria-hidden={index < layers.length - 1}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders its children as the top layer. They see the contexts above `OverlayProvider` only. */
export function OverlayPortal({ children }: PropsWithChildren): null {
  const store = useRequiredContext(OverlayContext, 'OverlayProvider');
  const key = useId();
  useLayoutEffect(() => {
    store.setState(new Map(store.getState()).set(key, children));
  }, [store, key, children]);
  useLayoutEffect(
    () => () =>
      store.setState(new Map([...store.getState()].filter(([otherKey]) => otherKey !== key))),
    [store, key],
  );
  return null;
}
