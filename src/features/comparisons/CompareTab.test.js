import { screen } from "@testing-library/react-native";

import { buildRecords } from "../../../testing/buildRecords";
import { renderApp } from "../../../testing/renderApp";
import { pickDate, pressControl } from "../../../testing/userActions";

function renderTab(values) {
  return renderApp({
    route: ["MeterDetail", { meterId: "meter-1", tab: "compare" }],
    records: buildRecords({ values }),
  });
}

async function renderComparison(kind, values) {
  await renderTab(values);
  await pressControl("Compare");
  await pressControl(kind, "radio");
}

async function setDate(label, date) {
  await pressControl(new RegExp(`^${label}`));
  await pickDate(date);
}

test.each([
  ["2024-01-01", "Years"],
  ["2025-01-01", "Reading periods"],
])("with readings since %s, opens on %s", async (firstDate, expected) => {
  await renderTab({ [firstDate]: "0", "2025-04-01": "1000" });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe("years", () => {
  test("shows the percent difference to the year before", async () => {
    await renderComparison("Years", {
      "2022-01-01": "0",
      "2023-01-01": "1000",
      "2024-01-01": "1900",
    });

    expect(screen.getByText("10% less")).toBeOnTheScreen();
  });

  test("says when only part of the years is compared", async () => {
    await renderComparison("Years", {
      "2024-01-01": "0",
      "2025-04-01": "1000",
    });

    expect(
      screen.getByText(/cover only part of these years/),
    ).toBeOnTheScreen();
  });

  test("says when the year before has no readings", async () => {
    await renderComparison("Years", {
      "2025-01-01": "0",
      "2025-04-01": "1000",
    });

    expect(screen.getByText(/nothing to compare/)).toBeOnTheScreen();
  });
});

describe("reading periods", () => {
  const values = {
    "2025-01-01": "0",
    "2025-01-11": "300",
    "2025-01-21": "400",
    "2025-02-10": "700",
  };

  test("compares the daily usage of the last two periods", async () => {
    await renderComparison("Reading periods", values);

    expect(screen.getByText("50% more a day")).toBeOnTheScreen();
  });

  test("compares with a period that the user selects", async () => {
    await renderComparison("Reading periods", values);

    await pressControl("Period B");
    await pressControl("1 Jan to 11 Jan", "radio");

    expect(screen.getByText("50% less a day")).toBeOnTheScreen();
  });

  test("shows no percentage after a period without usage", async () => {
    await renderComparison("Reading periods", {
      "2025-01-01": "5",
      "2025-01-11": "5",
      "2025-01-21": "9",
    });

    expect(screen.queryByText(/%/)).toBeNull();
  });

  test("asks for a third reading", async () => {
    await renderComparison("Reading periods", {
      "2025-01-01": "0",
      "2025-01-11": "300",
    });

    expect(screen.getByText(/With three readings/)).toBeOnTheScreen();
  });
});

describe("custom dates", () => {
  const TEN_A_DAY = { "2024-09-01": "0", "2024-12-10": "1000" };

  test("includes the first and the last day", async () => {
    await renderComparison("Custom dates", TEN_A_DAY);

    await setDate("Period A, first day", "2024-09-17");
    await setDate("Period A, last day", "2024-11-19");

    expect(screen.getByText("640 kWh")).toBeOnTheScreen();
  });

  test("names the dates that readings cover", async () => {
    await renderComparison("Custom dates", TEN_A_DAY);

    await setDate("Period B, first day", "2024-08-01");

    expect(
      screen.getByText("Readings cover only 1 Sep to 9 Nov 2024."),
    ).toBeOnTheScreen();
  });

  test("moves the first day along with an earlier last day", async () => {
    await renderComparison("Custom dates", TEN_A_DAY);

    await setDate("Period A, last day", "2024-09-05");

    expect(
      screen.getByLabelText("Period A, first day: 5 Sep 2024"),
    ).toBeOnTheScreen();
  });
});
