const { getDefaultConfig } = require('expo/metro-config');

const DRAG_LIBRARY = 'react-native-draggable-flatlist';

const config = getDefaultConfig(__dirname);

// In a browser, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// Phones load the library's `src`. The browser does too, so one patch serves both.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === DRAG_LIBRARY ? `${DRAG_LIBRARY}/src` : name,
    platform,
  );

module.exports = config;
