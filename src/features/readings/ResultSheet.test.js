import { act, screen } from "@testing-library/react-native";

import { buildTariff } from "../../../testing/builders";
import {
  renderReadingScreen,
  submitReading,
} from "../../../testing/renderReadingScreen";
import {
  fillField,
  pickDate,
  pressControl,
} from "../../../testing/userActions";
import { recordsChanged } from "../../redux/recordActions";

const TEN_A_DAY_IN_APRIL = { "2025-04-01": "1000", "2025-05-01": "1300" };

test("compares daily usage with the previous period", async () => {
  await renderReadingScreen("AddReading", { readings: TEN_A_DAY_IN_APRIL });

  await submitReading("1548");

  expect(await screen.findByText("20% less a day")).toBeOnTheScreen();
  expect(screen.getByText("8 kWh a day")).toBeOnTheScreen();
  expect(screen.getByText("10 kWh a day")).toBeOnTheScreen();
});

test("flags usage above the meter's threshold", async () => {
  await renderReadingScreen("AddReading", { readings: TEN_A_DAY_IN_APRIL });

  await submitReading("1920");

  expect(await screen.findByText("Unusual usage")).toBeOnTheScreen();
});

test("leads from unusual usage to correcting the reading", async () => {
  const { getReadings } = await renderReadingScreen("AddReading", {
    readings: TEN_A_DAY_IN_APRIL,
  });
  await submitReading("1920");

  await pressControl("Edit reading");
  await submitReading("1620");

  expect(getReadings().map(({ value }) => value)).toEqual([
    "1000",
    "1300",
    "1620",
  ]);
});

test("calls a heating meter's drop in May normal for the season", async () => {
  await renderReadingScreen("AddReading", {
    meter: { isUsedForHeating: true },
    readings: TEN_A_DAY_IN_APRIL,
  });

  await submitReading("1440");

  expect(await screen.findByText("Normal for the season")).toBeOnTheScreen();
  expect(screen.queryByText("Unusual usage")).not.toBeOnTheScreen();
});

test("estimates the cost of the period", async () => {
  await renderReadingScreen("AddReading", {
    readings: { "2025-05-22": "1000" },
    tariffs: [buildTariff({ unitPrice: "0.3", standingChargeYear: "365" })],
  });

  await submitReading("1100");

  expect(await screen.findByText("€40 estimate")).toBeOnTheScreen();
});

test("shows feed-in as earnings", async () => {
  await renderReadingScreen("AddReading", {
    meter: { isFeedIn: true },
    readings: { "2025-05-01": "1000" },
    tariffs: [buildTariff({ unitPrice: "0.08", standingChargeYear: "0" })],
  });

  await submitReading("1200");

  expect(await screen.findByText("Earnings")).toBeOnTheScreen();
  expect(screen.getByText("€16 estimate")).toBeOnTheScreen();
});

test("returns to the screen that opened the form", async () => {
  const { navigation } = await renderReadingScreen("AddReading");
  await submitReading("120");

  await pressControl("Done");

  expect(navigation.getCurrentRoute().name).toBe("Home");
});

test("calls a reading before all others the earliest", async () => {
  await renderReadingScreen("AddReading", { readings: TEN_A_DAY_IN_APRIL });
  await pressControl("Date and time");
  await pickDate("2025-03-01 12:00");

  await submitReading("700");

  expect(
    await screen.findByText("This is your earliest reading"),
  ).toBeOnTheScreen();
});

test("closes when sync deletes the reading", async () => {
  const { navigation, store, getReadings } =
    await renderReadingScreen("AddReading");
  await submitReading("120");

  await act(async () =>
    store.dispatch(
      recordsChanged({
        removals: { readings: getReadings() },
        origin: "remote",
      }),
    ),
  );

  expect(navigation.getCurrentRoute().name).toBe("Home");
});

describe("Share to supplier", () => {
  test("names the meter number, the value and the date", async () => {
    const { services } = await renderReadingScreen("AddReading", {
      meter: { number: "1234567" },
    });
    await submitReading("12345.6");

    await pressControl("Share to supplier");

    expect(services.textSharer.getSharedTexts()).toEqual([
      "Meter 1234567, reading 12 345.6 kWh on 2025-06-01",
    ]);
  });

  test("includes both registers", async () => {
    const { services } = await renderReadingScreen("AddReading", {
      meter: { hasNightRegister: true, decimals: 0 },
    });
    await fillField("Day", "2000");
    await submitReading("900", "Night");

    await pressControl("Share to supplier");

    expect(services.textSharer.getSharedTexts()).toEqual([
      "Electricity, reading 2 000 kWh (day) and 900 kWh (night) on 2025-06-01",
    ]);
  });
});
