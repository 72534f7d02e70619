import { act, screen } from "@testing-library/react-native";

import { buildMeter } from "../../testing/builders";
import { buildRecords } from "../../testing/buildRecords";
import { renderApp } from "../../testing/renderApp";
import { submitReading } from "../../testing/renderReadingScreen";
import { pressControl } from "../../testing/userActions";

const RECORDS = buildRecords({
  meters: [buildMeter(), buildMeter({ id: "meter-2", name: "Garage" })],
});

function receiveUrl({ services }, url) {
  return act(async () => services.links.receiveUrl(url));
}

function getRouteNames({ navigation }) {
  return navigation.getRootState().routes.map((route) => route.name);
}

test("returns to Home from a screen that a link opened at a cold start", async () => {
  await renderApp({
    records: RECORDS,
    initialUrl: "meterblick://reading/meter-1",
  });

  await pressControl("Close");

  expect(screen.getByRole("heading", { name: "Meters" })).toBeOnTheScreen();
});

test("ignores an unknown link", async () => {
  const app = await renderApp();

  await receiveUrl(app, "meterblick://unknown/1");

  expect(getRouteNames(app)).toEqual(["Tabs"]);
});

test("closes a sheet that would cover the linked screen", async () => {
  const app = await renderApp({
    records: RECORDS,
    initialUrl: "meterblick://settings",
  });
  await pressControl("Language");

  await receiveUrl(app, "meterblick://reading/meter-1");

  expect(
    screen.getByRole("button", { name: "Save reading" }),
  ).toBeOnTheScreen();
});

test("removes the result sheet's screen, above which iOS would present a modal", async () => {
  const app = await renderApp({
    records: RECORDS,
    initialUrl: "meterblick://reading/meter-1",
  });
  await submitReading("100");

  await receiveUrl(app, "meterblick://reading/meter-2");

  expect(getRouteNames(app)).toEqual(["Tabs", "AddReading"]);
});

test("goes back to a linked screen that is already open", async () => {
  const app = await renderApp({
    records: RECORDS,
    initialUrl: "meterblick://reading/meter-1",
    route: ["Paywall"],
  });

  await receiveUrl(app, "meterblick://reading/meter-1");

  expect(getRouteNames(app)).toEqual(["Tabs", "AddReading"]);
});

describe("with unsaved input in a form", () => {
  async function renderEditedForm() {
    const app = await renderApp({
      records: RECORDS,
      route: ["ReminderEditor"],
    });
    await pressControl("Once", "radio");
    return app;
  }

  test("keeps the input under the linked screen", async () => {
    const app = await renderEditedForm();

    await receiveUrl(app, "meterblick://reading/meter-1");
    await pressControl("Close");

    expect(screen.getByRole("radio", { name: "Once" })).toBeChecked();
  });

  test("asks before a link to a tab discards the input", async () => {
    const app = await renderEditedForm();

    await receiveUrl(app, "meterblick://settings");
    await pressControl("Discard");

    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });
});
