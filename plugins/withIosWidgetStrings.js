const fs = require("node:fs/promises");
const path = require("node:path");

const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const { android: germanStrings } = require("./locales/de.json");
const { android: englishStrings } = require("./locales/en.json");

const TARGET_NAME = "ExpoWidgetsTarget";
const CATALOG_FILE_NAME = "Localizable.xcstrings";

/** SwiftUI uses the English text as the key. */
function createStringCatalog() {
  const entries = Object.entries(englishStrings).map(([name, englishText]) => [
    englishText,
    {
      localizations: {
        en: { stringUnit: { state: "translated", value: englishText } },
        de: { stringUnit: { state: "translated", value: germanStrings[name] } },
      },
    },
  ]);
  return {
    sourceLanguage: "en",
    strings: Object.fromEntries(entries),
    version: "1.0",
  };
}

function addCatalogToTarget(project) {
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(
    project,
    TARGET_NAME,
  );
  const groupKey = project.findPBXGroupKey({ name: TARGET_NAME });
  const file = project.addFile(CATALOG_FILE_NAME, groupKey, {
    lastKnownFileType: "text.json.xcstrings",
  });
  // `addFile` returns null when an earlier prebuild has added the file.
  if (!file) return;

  const buildFile = {
    ...file,
    uuid: project.generateUuid(),
    target: targetUuid,
  };
  project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
  project.addKnownRegion("de");
}

/**
 * Translates the widget's name and description in the iOS widget gallery. They
 * are read from the extension's bundle, to which `locales` adds nothing.
 */
module.exports = function withIosWidgetStrings(config) {
  return withXcodeProject(config, async (mod) => {
    const catalogPath = path.join(
      mod.modRequest.platformProjectRoot,
      TARGET_NAME,
      CATALOG_FILE_NAME,
    );
    await fs.writeFile(
      catalogPath,
      JSON.stringify(createStringCatalog(), null, 2),
    );
    addCatalogToTarget(mod.modResults);
    return mod;
  });
};
