import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back when the app comes to the foreground, or leaves it. */
export function useAppStateChange(
  to: 'active' | 'background',
  callback: () => void,
) {
  const notify = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === to) notify();
    });
    return () => subscription.remove();
  }, [to]);
}
