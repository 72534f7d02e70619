const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const vm = require("node:vm");

const babel = require("@babel/core");

const WIDGET_FAMILIES = [
  "systemSmall",
  "accessoryCircular",
  "accessoryRectangular",
  "accessoryInline",
];
const SAMPLE_PROPS = {
  title: "Gas",
  caption: "Next reading",
  headline: "1 Dec",
  summary: "1 Dec: Gas",
  badge: "+2",
  symbol: "flame.fill",
  url: "meterblick://reading/gas",
  palettes: { light: new Proxy({}, { get: () => "#000000" }) },
};

/** Returns the string that Babel makes of the widget function, as in the app's bundle. */
function compileWidgetLayout(repositoryRoot) {
  const { code } = babel.transformFileSync(
    path.join(repositoryRoot, "src/features/widget/IosWidget.js"),
    {
      cwd: repositoryRoot,
      caller: {
        name: "metro",
        bundler: "metro",
        platform: "ios",
        engine: "hermes",
        isDev: false,
      },
    },
  );
  const moduleExports = {};
  vm.runInNewContext(code, { exports: moduleExports, require: () => ({}) });
  return moduleExports.default;
}

/** Renders each family in the extension's own runtime, where a reference to module scope throws. */
function checkIosWidgetBundle(bundlePath, repositoryRoot) {
  const runtime = vm.createContext({});
  vm.runInContext(fs.readFileSync(bundlePath, "utf8"), runtime);
  runtime.__expoWidgetLayout = vm.runInContext(
    `(${compileWidgetLayout(repositoryRoot)})`,
    runtime,
  );

  for (const widgetFamily of WIDGET_FAMILIES) {
    const environment = {
      widgetFamily,
      colorScheme: "light",
      widgetRenderingMode: "fullColor",
    };
    const { children, modifiers } = runtime.__expoWidgetRender(
      SAMPLE_PROPS,
      environment,
    ).props;
    assert.match(JSON.stringify(children), /1 Dec/);
    assert.match(JSON.stringify(modifiers), /meterblick:\/\/reading\/gas/);
    assert.doesNotThrow(
      () => runtime.__expoWidgetRender({}, environment),
      "The placeholder has no props.",
    );
  }
}

module.exports = { checkIosWidgetBundle };
