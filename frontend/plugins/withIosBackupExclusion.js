/* eslint-disable @typescript-eslint/no-require-imports -- Expo loads config plugins as CommonJS. */
const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const EXCLUDE_DOCUMENTS = `    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(resourceValues)`;

/** Keeps the Documents directory, which holds customer details and signatures, out of iCloud backups. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "exclude-documents-from-backup",
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });
