const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' };

/**
 * Raises AsyncStorage's limit on Android from 6 MB. MAX_HISTORY_ENTRIES is chosen to fit in it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (expoConfig) =>
  withGradleProperties(expoConfig, (config) => ({
    ...config,
    modResults: [...config.modResults.filter((item) => item.key !== PROPERTY.key), PROPERTY],
  }));
