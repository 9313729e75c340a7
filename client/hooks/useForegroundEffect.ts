import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `effect` on mount and on each return to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    // iOS also mounts the app when it launches it for a background task.
    if (AppState.currentState !== 'background') runEffect();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runEffect();
    });
    return () => subscription.remove();
  }, []);
}
