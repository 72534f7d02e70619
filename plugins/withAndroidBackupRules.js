const fs = require("node:fs/promises");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

const RULES_DIRECTORY = path.join(__dirname, "backupRules");

/**
 * Limits Android's backup and device transfer to the "state" MMKV instance.
 * The rules of expo-secure-store, which these replace, leave all files out.
 */
module.exports = function withAndroidBackupRules(config) {
  const configWithManifest = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application.$["android:fullBackupContent"] = "@xml/full_backup_content";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });

  return withDangerousMod(configWithManifest, [
    "android",
    async (mod) => {
      const outputDirectory = path.join(
        mod.modRequest.platformProjectRoot,
        "app/src/main/res/xml",
      );
      await fs.cp(RULES_DIRECTORY, outputDirectory, { recursive: true });
      return mod;
    },
  ]);
};
