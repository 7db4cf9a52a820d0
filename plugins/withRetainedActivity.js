const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CONFIG_CHANGES = ['locale', 'layoutDirection', 'fontScale'];

/**
 * Keeps the activity when the system language or font size changes. expo-speech shuts its engine
 * down with the activity and never starts another.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (expoConfig) =>
  withAndroidManifest(expoConfig, (config) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults).$;
    const changes = new Set([...attributes['android:configChanges'].split('|'), ...CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...changes].join('|');
    return config;
  });
