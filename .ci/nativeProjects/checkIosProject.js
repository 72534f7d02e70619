const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");

const { IOSConfig } = require("expo/config-plugins");

const WIDGET_TARGET_NAME = "ExpoWidgetsTarget";

function readProjectFile(projectRoot, relativePath) {
  return fs.readFileSync(path.join(projectRoot, "ios", relativePath), "utf8");
}

function checkPermissions(projectRoot, project) {
  const usageKeys = readProjectFile(projectRoot, "Meterblick/Info.plist").match(
    /NS\w+UsageDescription/g,
  );
  assert.deepEqual(usageKeys.sort(), [
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
  ]);
  // The second key belongs to the development client, whose build phase removes it from a release.
  assert.match(project.writeSync(), /Delete :NSLocalNetworkUsageDescription/);

  assert.match(
    readProjectFile(projectRoot, "Meterblick/Info.plist"),
    /Meterblick uses the camera/,
  );
  assert.match(
    readProjectFile(
      projectRoot,
      "Meterblick/Supporting/de.lproj/InfoPlist.strings",
    ),
    /NSCameraUsageDescription = "Meterblick nutzt die Kamera/,
  );
}

function checkWidget(projectRoot, project) {
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(
    project,
    WIDGET_TARGET_NAME,
  );
  const resources = project
    .pbxResourcesBuildPhaseObj(targetUuid)
    .files.map(({ comment }) => comment);
  assert.deepEqual(resources, ["Localizable.xcstrings in Resources"]);

  assert.match(
    readProjectFile(projectRoot, `${WIDGET_TARGET_NAME}/NextReading.swift`),
    /\.systemSmall, \.accessoryCircular, \.accessoryRectangular, \.accessoryInline/,
  );
  for (const targetName of ["Meterblick", WIDGET_TARGET_NAME]) {
    assert.match(
      readProjectFile(projectRoot, `${targetName}/${targetName}.entitlements`),
      /<string>group\./,
    );
  }
}

function checkIosProject(projectRoot) {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  checkPermissions(projectRoot, project);
  checkWidget(projectRoot, project);
}

module.exports = { checkIosProject };
