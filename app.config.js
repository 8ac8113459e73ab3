const { withGradleProperties } = require('expo/config-plugins');

const { version } = require('./package.json');

const APPLICATION_ID = 'vn.cuachuan.app';
const BRAND_COLOR = '#0B6B73';
const ASYNC_STORAGE_SIZE_MB = 200;

/** Raises AsyncStorage's Android limit of 6 MB, which one large project would exceed. */
function withAsyncStorageSize(config) {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });
}

module.exports = {
  name: 'Cửa Chuẩn',
  slug: 'cuachuan',
  scheme: 'cuachuan',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would copy one phone's device id and mutation queue to another.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The system pickers grant access to the one file that the user selects.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['vi', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Cửa Chuẩn dùng ảnh bạn chọn làm logo xưởng hoặc hình mẫu cửa.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    withAsyncStorageSize,
  ],
};
