const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

/**
 * Limits the storage permission to Android 9 and older, where expo-image-picker refuses to open
 * the camera without it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (expoConfig) =>
  withAndroidManifest(expoConfig, (config) => {
    const { manifest } = config.modResults;
    const otherPermissions = manifest['uses-permission'].filter(
      (permission) => permission.$['android:name'] !== PERMISSION['android:name'],
    );
    manifest['uses-permission'] = [...otherPermissions, { $: PERMISSION }];
    return config;
  });
