import * as ReactNative from 'react-native';

// Only the browser's React Native still has it.
const { InteractionManager } = ReactNative as unknown as {
  InteractionManager: { setDeadline(ms: number): void };
};

/**
 * Lists draw further rows when the browser is idle, which it never is under a
 * held finger. With a deadline they use a timer, as phones do.
 */
export function prepareLists() {
  InteractionManager.setDeadline(1);
}
