import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

/** Undefined in a browser, which has no system settings to open. */
export const openAppSettings =
  Platform.OS === 'web' ? undefined : () => void openSettings();

/** iOS has no link to its voices, and not every Android has this screen. */
export const openVoiceSettings =
  Platform.OS === 'android'
    ? () =>
        void sendIntent('com.android.settings.TTS_SETTINGS').catch(openSettings)
    : openAppSettings;
