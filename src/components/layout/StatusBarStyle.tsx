import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';

/** iOS asks the top screen, until the translation host is added and it asks the app. */
export function StatusBarStyle({ style }: { style: 'light' | 'dark' }) {
  return (
    <>
      {useIsFocused() && <StatusBar style={style} />}
      {Platform.OS === 'ios' && (
        <Stack.Screen options={{ statusBarStyle: style }} />
      )}
    </>
  );
}
