const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} = require("expo/config-plugins");

/** AsyncStorage's database. One `include` excludes every other file, such as SecureStore's preferences. */
const RULES = { include: { $: { domain: "database", path: "RKStorage" } } };

const RESOURCES = [
  // Android 11 and earlier.
  {
    attribute: "android:fullBackupContent",
    name: "backup_rules",
    xml: { "full-backup-content": RULES },
  },
  // Android 12 and later.
  {
    attribute: "android:dataExtractionRules",
    name: "data_extraction_rules",
    xml: {
      "data-extraction-rules": {
        "cloud-backup": RULES,
        "device-transfer": RULES,
      },
    },
  },
];

function withResourceFiles(config) {
  return withDangerousMod(config, [
    "android",
    async (projectConfig) => {
      const directory = path.join(
        projectConfig.modRequest.platformProjectRoot,
        "app/src/main/res/xml",
      );
      for (const { name, xml } of RESOURCES) {
        await XML.writeXMLAsync({
          path: path.join(directory, `${name}.xml`),
          xml,
        });
      }
      return projectConfig;
    },
  ]);
}

function withManifestAttributes(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      manifestConfig.modResults,
    );
    for (const { attribute, name } of RESOURCES) {
      application.$[attribute] = `@xml/${name}`;
    }
    return manifestConfig;
  });
}

/**
 * Limits Android's backups to AsyncStorage, which the rules of expo-secure-store omit.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withBackupRules(config) {
  return withPlugins(config, [withResourceFiles, withManifestAttributes]);
};
