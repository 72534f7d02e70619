const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");

const { AndroidConfig, XML } = require("expo/config-plugins");

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.VIBRATE",
];

/** Manifests inside Maven artifacts are not covered: only Gradle downloads those. */
function readLibraryManifests(projectRoot) {
  const { dependencies } = require(path.join(projectRoot, "package.json"));
  const libraryDirectories = [
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...fs
      .readdirSync(path.join(projectRoot, "modules"))
      .map((name) => `modules/${name}`),
  ];
  const manifestPaths = libraryDirectories
    .map((directory) =>
      path.join(projectRoot, directory, "android/src/main/AndroidManifest.xml"),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(
    manifestPaths.map((manifestPath) =>
      XML.readXMLAsync({ path: manifestPath }),
    ),
  );
}

/** Merges as Gradle does: the union, minus entries with `tools:node="remove"`. */
function mergePermissions(manifests) {
  const entries = manifests
    .flatMap(({ manifest }) => manifest["uses-permission"] ?? [])
    .map((entry) => entry.$);
  const permissions = new Set(entries.map((entry) => entry["android:name"]));
  for (const entry of entries) {
    if (entry["tools:node"] === "remove")
      permissions.delete(entry["android:name"]);
  }
  return [...permissions].sort();
}

function checkWidget(application, readResource) {
  const receiver = application.receiver.find(
    (entry) => entry.$["android:name"] === ".widget.NextReading",
  );
  assert.equal(receiver?.$["android:label"], "@string/next_reading_name");
  assert.match(
    readResource("xml/widgetprovider_nextreading"),
    /updatePeriodMillis="1800000"/,
  );
  assert.match(readResource("values/strings"), /Next reading/);
  assert.match(readResource("values-b+de/strings"), /Nächste Ablesung/);
}

function checkBackupRules(application, readResource) {
  assert.equal(application.$["android:allowBackup"], "true");
  for (const attribute of [
    "android:fullBackupContent",
    "android:dataExtractionRules",
  ]) {
    const resourceName = application.$[attribute].replace("@", "");
    assert.match(
      readResource(resourceName),
      /<include domain="file" path="mmkv\/state"/,
    );
  }
}

async function checkAndroidProject(projectRoot) {
  const sourceDirectory = path.join(projectRoot, "android/app/src/main");
  const appManifest = await readAndroidManifestAsync(
    path.join(sourceDirectory, "AndroidManifest.xml"),
  );
  const application = getMainApplicationOrThrow(appManifest);

  function readResource(name) {
    return fs.readFileSync(
      path.join(sourceDirectory, "res", `${name}.xml`),
      "utf8",
    );
  }

  assert.deepEqual(
    mergePermissions([
      appManifest,
      ...(await readLibraryManifests(projectRoot)),
    ]),
    EXPECTED_PERMISSIONS,
  );
  checkWidget(application, readResource);
  checkBackupRules(application, readResource);
  assert.match(
    readResource("values/styles"),
    /name="colorAccent">@color\/colorAccent/,
  );
}

module.exports = { checkAndroidProject };
