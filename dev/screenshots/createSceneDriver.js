const { readdirSync } = require("node:fs");
const path = require("node:path");

const { createInstance } = require("i18next");

function createTranslator(language) {
  const directory = path.resolve(__dirname, "../../src/i18n", language);
  const sections = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => [
      path.basename(fileName, ".json"),
      require(path.join(directory, fileName)),
    ]);

  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(sections) } },
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  return instance.t;
}

/** Returns the argument of a scene's `run` function. */
function createSceneDriver(page, language) {
  return {
    page,
    language,
    t: createTranslator(language),
    press: (name, role = "button") =>
      page.getByRole(role, { name }).first().click(),
    fill: (name, text) =>
      page.getByRole("textbox", { name }).first().fill(text),
    /** Runs `callback(sceneHost, argument)` in the page; it cannot use outer variables. */
    evaluate: (callback, argument) =>
      page.evaluate(`(${callback})(sceneHost, ${JSON.stringify(argument)})`),
  };
}

module.exports = { createSceneDriver };
