import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/**
 * The database (SQLite/), the photos and MMKV (mmkv/) are all under Documents. The flag covers a
 * directory's contents, and is set at every launch because file operations can reset it.
 */
const EXCLUSION_SWIFT = `    do {
      var documentsUrl = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude Documents from backup: %@", error.localizedDescription)
    }`;

/** Keeps records out of iCloud and computer backups. No Expo module exposes this flag. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      comment: '//',
      src: mod.modResults.contents,
      newSrc: EXCLUSION_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
    }).contents;
    return mod;
  });

export default withIosBackupExclusion;
