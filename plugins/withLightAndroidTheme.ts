import {
  AndroidConfig,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

/**
 * The app is light only. Expo's template follows dark mode unless expo-system-ui
 * is installed, and launches on a placeholder picture.
 */
const withLightAndroidTheme: ConfigPlugin = config =>
  withAndroidStyles(config, project => {
    const styles = AndroidConfig.Styles.assignStylesValue(project.modResults, {
      add: true,
      parent: { name: 'Theme.App.SplashScreen', parent: 'AppTheme' },
      name: 'android:windowBackground',
      value: '@android:color/white',
    });
    for (const { $: style } of styles.resources.style ?? []) {
      if (style.name === 'AppTheme') {
        style.parent = 'Theme.AppCompat.Light.NoActionBar';
      }
    }
    return { ...project, modResults: styles };
  });

export default withLightAndroidTheme;
