import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// MMKV keeps its files in Documents/mmkv, and the flag on a directory covers its contents.
const EXCLUSION_SOURCE = `    var storageDirectory = URL.documentsDirectory.appendingPathComponent("mmkv", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    do {
      try FileManager.default.createDirectory(at: storageDirectory, withIntermediateDirectories: true)
      try storageDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude %@ from backup: %@", storageDirectory.path, error.localizedDescription)
    }`;

/** Keeps the stored data out of iCloud and computer backups. Throws if the anchor is missing. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'jumpset-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withBackupExclusion;
