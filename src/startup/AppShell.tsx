import { Stack } from 'expo-router';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

import { StrayPressGuard } from '@/components/presses/StrayPressGuard';
import { palette } from '@/theme/palette';

import { InterfaceLanguage } from './InterfaceLanguage';
import { ScreenFailure } from './ScreenFailure';
import { StartGate } from './StartGate';
import { ToastHost } from './ToastHost';

// The drag library passes dependency lists, which draws a warning for each row.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

export const unstable_settings = {
  // Collections lies behind whatever screen a launch or a link opens.
  anchor: 'collections/index',
  screenErrorBoundary: ScreenFailure,
};

export default function AppShell() {
  return (
    <GestureHandlerRootView style={styles.page}>
      <InterfaceLanguage>
        <StrayPressGuard style={styles.page}>
          <StartGate>
            {/* Android too: drawn edge to edge, its window no longer resizes. */}
            <KeyboardAvoidingView behavior="padding" style={styles.page}>
              <View role="main" style={styles.page}>
                <Stack
                  screenOptions={{
                    headerShown: false,
                    contentStyle: styles.page,
                  }}
                />
                <ToastHost />
              </View>
            </KeyboardAvoidingView>
          </StartGate>
        </StrayPressGuard>
      </InterfaceLanguage>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
});
