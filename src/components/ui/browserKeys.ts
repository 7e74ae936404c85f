import { Platform } from 'react-native';

interface KeyPress {
  key: string;
  preventDefault(): void;
}

/** Browsers have no screen-reader actions, so there the same work goes on keys. */
export function browserKeys(actions: Partial<Record<string, () => void>>) {
  if (Platform.OS !== 'web') return {};
  const props: object = {
    onKeyDown(event: KeyPress) {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
  return props;
}
