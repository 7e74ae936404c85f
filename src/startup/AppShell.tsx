import { useFonts } from 'expo-font';
import { Stack, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

import { StrayPressGuard } from '@/components/presses/StrayPressGuard';
import { useApp } from '@/hooks/useApp';
import { paths } from '@/navigation/paths';
import { palette } from '@/theme/palette';
import { READING_FONT } from '@/theme/textStyles';

import { InterfaceLanguage } from './InterfaceLanguage';
import { prepareLists } from './prepareLists';
import { ScreenFailure } from './ScreenFailure';
import { StorageGate } from './StorageGate';
import { ToastHost } from './ToastHost';

// The drag library passes dependency lists, which draws warnings.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
prepareLists();

export const unstable_settings = {
  // Collections lies behind whatever screen a launch or a link opens.
  anchor: 'collections/index',
  screenErrorBoundary: ScreenFailure,
};

export default function AppShell() {
  // Readings fall back to the system font, so a font error stops nothing.
  const [hasFont, fontError] = useFonts({
    [READING_FONT]: require('../../assets/fonts/NotoSans-Readings.ttf'),
  });
  return (
    <GestureHandlerRootView style={styles.page}>
      <InterfaceLanguage>
        <StrayPressGuard style={styles.page}>
          <StorageGate>{(hasFont || fontError) && <Screens />}</StorageGate>
        </StrayPressGuard>
      </InterfaceLanguage>
    </GestureHandlerRootView>
  );
}

function Screens() {
  const router = useRouter();
  const { repair } = useApp();
  // A repair takes down the screens that had opened, so it launches again.
  useEffect(() => {
    if (repair.getState().report) router.navigate(paths.launch);
  }, [repair, router]);

  return (
    // Android too: drawn edge to edge, its window no longer resizes.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View role="main" style={styles.page}>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: styles.page,
            // Or from iOS 26, any swipe to the side goes back: on a slider or a card too.
            fullScreenGestureEnabled: false,
          }}
        />
        <ToastHost />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
});
