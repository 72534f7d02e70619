import { selectReadings } from "../src/redux/recordSelectors";
import { buildRecords } from "./buildRecords";
import { renderApp } from "./renderApp";
import { fillField, pressControl } from "./userActions";

/**
 * Opens `screenName` for one meter at midnight on 1 June 2025. `meter` holds
 * overrides of `buildMeter`, and `readings` is the input of `buildReadingSeries`.
 */
export async function renderReadingScreen(
  screenName,
  { meter, readings = {}, tariffs = [], ...appOptions } = {},
) {
  const app = await renderApp({
    now: "2025-06-01T00:00:00.000Z",
    records: buildRecords({ meter, values: readings, tariffs }),
    route: [screenName, { meterId: "meter-1" }],
    ...appOptions,
  });
  return {
    ...app,
    getReadings: () => selectReadings(app.store.getState(), "meter-1"),
  };
}

export async function submitReading(text, label = "Meter reading") {
  await fillField(label, text);
  await pressControl("Save reading");
}
