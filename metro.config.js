const { getDefaultConfig } = require('expo/metro-config');

// The address is compiled into the bundle, and release builds refuse plain HTTP.
const requiredPrefix = process.env.NODE_ENV === 'production' ? 'https://' : 'http';
if (!process.env.EXPO_PUBLIC_API_URL?.startsWith(requiredPrefix)) {
  throw new Error(`Set EXPO_PUBLIC_API_URL to an address that starts with ${requiredPrefix}.`);
}

module.exports = getDefaultConfig(__dirname);
