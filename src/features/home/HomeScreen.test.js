import { act, screen } from "@testing-library/react-native";

import {
  buildReading,
  buildReminder,
  buildTariff,
} from "../../../testing/builders";
import { buildFlats } from "../../../testing/buildFlats";
import { buildRecords } from "../../../testing/buildRecords";
import { renderApp } from "../../../testing/renderApp";
import { fillField } from "../../../testing/userActions";
import { commitRecords } from "../../redux/commitThunks";

const TEN_A_DAY = { "2025-04-01": "1000", "2025-05-01": "1300" };

test("invites the user to add a meter when there is none", async () => {
  await renderApp();

  expect(screen.getByText("Add your first meter")).toBeOnTheScreen();
});

test("shows the Pro banner without a meter", async () => {
  await renderApp({ entitlement: "expired" });

  expect(screen.getByRole("button", { name: /Pro/ })).toBeOnTheScreen();
});

test("lists a meter whose property is missing", async () => {
  await renderApp({
    records: buildRecords({ meter: { name: "Cellar", propertyId: "unknown" } }),
  });

  expect(screen.getByText("Cellar")).toBeOnTheScreen();
});

test("shows the daily usage of the latest interval", async () => {
  await renderApp({ records: buildRecords({ values: TEN_A_DAY }) });

  expect(screen.getByText("10 kWh a day")).toBeOnTheScreen();
});

test("shows the last reading", async () => {
  await renderApp({ records: buildRecords({ values: TEN_A_DAY }) });

  expect(screen.getByLabelText("1,300.0 kWh")).toBeOnTheScreen();
});

test("estimates the cost of the current month", async () => {
  const tariffs = [buildTariff({ unitPrice: "0.3", standingChargeYear: "0" })];

  await renderApp({
    now: "2025-06-01T12:00:00Z",
    records: buildRecords({ values: TEN_A_DAY, tariffs }),
  });

  expect(screen.getByText("June estimate €90")).toBeOnTheScreen();
});

test.each([
  [{ "2025-05-01": "1300" }, 0],
  [TEN_A_DAY, 1],
])(
  "with a tariff and the readings %j shows %i disclaimers",
  async (values, expected) => {
    await renderApp({
      records: buildRecords({ values, tariffs: [buildTariff()] }),
    });

    expect(screen.queryAllByText(/bill is binding/)).toHaveLength(expected);
  },
);

test("explains that usage needs a second reading", async () => {
  await renderApp({
    records: buildRecords({ values: { "2025-05-01": "1300" } }),
  });

  expect(
    screen.getByText("Your usage appears with the next reading."),
  ).toBeOnTheScreen();
});

describe("with a monthly reminder on the 1st", () => {
  const records = buildRecords({
    meter: { readingDay: 1 },
    values: TEN_A_DAY,
    reminders: [buildReminder()],
  });

  test("shows the next due date", async () => {
    await renderApp({ now: "2025-05-20T12:00:00Z", records });

    expect(screen.getByText("Next reading 1 Jun")).toBeOnTheScreen();
  });

  test("marks the meter as overdue after returning from the background on a later day", async () => {
    const { services } = await renderApp({
      now: "2025-05-20T12:00:00Z",
      records,
    });

    services.clock.setNow("2025-06-05T12:00:00Z");
    await act(async () => services.lifecycle.enterForeground());

    expect(screen.getByText("Overdue")).toBeOnTheScreen();
  });
});

test("offers no search for seven meters", async () => {
  await renderApp({ records: buildFlats(7) });

  expect(screen.queryByLabelText("Search meters")).toBeNull();
});

test("shows only the meters that match the search", async () => {
  await renderApp({ records: buildFlats(8) });

  await fillField("Search meters", "flat 8");

  expect(screen.getByText(/^Flat \d$/)).toHaveTextContent("Flat 8");
});

test("says when no meter matches the search", async () => {
  await renderApp({ records: buildFlats(8) });

  await fillField("Search meters", "sauna");

  expect(screen.getByText("No meter found")).toBeOnTheScreen();
});

test("renders only the visible cards of 200 meters", async () => {
  await renderApp({ records: buildFlats(200, TEN_A_DAY) });

  expect(screen.getAllByText(/^Flat \d+$/).length).toBeLessThan(20);
});

test("does not render another meter's card again after a save", async () => {
  const { store } = await renderApp({
    records: { ...buildFlats(2, TEN_A_DAY), reminders: [buildReminder()] },
  });
  const propsBeforeSave = screen.getByText("Flat 2").props;
  const reading = buildReading({
    meterId: "meter-1",
    takenAt: "2025-05-31",
    value: "1900",
  });

  await act(() =>
    store.dispatch(commitRecords({ upserts: { readings: [reading] } })),
  );

  expect(screen.getByText("20 kWh a day")).toBeOnTheScreen();
  expect(screen.getByText("Flat 2").props).toBe(propsBeforeSave);
});
