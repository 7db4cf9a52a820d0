const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_RETURN_STATEMENT =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const BACKUP_EXCLUSION = `var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)

    `;

/**
 * Excludes the documents directory, which holds photos of medical papers, from iOS backups.
 * expo-file-system cannot set that attribute, so the app delegate sets it at each launch.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (expoConfig) =>
  withAppDelegate(expoConfig, (config) => {
    const { contents } = config.modResults;
    if (contents.includes(BACKUP_EXCLUSION)) return config;
    if (!contents.includes(LAUNCH_RETURN_STATEMENT)) {
      throw new Error(`AppDelegate.swift does not contain "${LAUNCH_RETURN_STATEMENT}".`);
    }
    config.modResults.contents = contents.replace(
      LAUNCH_RETURN_STATEMENT,
      BACKUP_EXCLUSION + LAUNCH_RETURN_STATEMENT,
    );
    return config;
  });
