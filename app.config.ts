import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Phrasebook',
  slug: 'personal-phrasebook',
  scheme: 'phrasebook',
  version: '1.0.0',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  plugins: [
    // Without async routes, a screen that was never visited still opens offline.
    ['expo-router', { root: './src/routes', asyncRoutes: false }],
  ],
};

export default config;
