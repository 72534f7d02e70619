import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildMeter } from "../../../testing/builders";
import {
  renderReadingScreen,
  submitReading,
} from "../../../testing/renderReadingScreen";
import {
  fillField,
  pickDate,
  pressControl,
} from "../../../testing/userActions";
import { firstReadingUsed } from "../../redux/entitlementSlice";
import { recordsChanged } from "../../redux/recordActions";

test("shows the usage while the user types", async () => {
  await renderReadingScreen("AddReading", {
    readings: { "2025-05-14": "48080.4" },
  });

  await fillField("Meter reading", "48213,6");

  expect(screen.getByText("+133.2 kWh in 18 days")).toBeOnTheScreen();
});

test.each([
  ["482", "Type . or , before the red digits."],
  ["47213", "47,213.0 kWh is lower than before"],
])(
  "after 48,080.4, comments on the typed text %s with %j",
  async (text, expected) => {
    await renderReadingScreen("AddReading", {
      readings: { "2025-05-14": "48080.4" },
    });

    await fillField("Meter reading", text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test("saves the value with the picked time and the note", async () => {
  const { getReadings } = await renderReadingScreen("AddReading");
  await pressControl("Date and time");
  await pickDate("2025-05-20 18:30");
  await pressControl("Note");
  await fillField("Note", " Moved in ");

  await submitReading("120,5");

  expect(getReadings()).toMatchObject([
    {
      value: "120.5",
      takenAt: new Date(2025, 4, 20, 18, 30).toISOString(),
      note: "Moved in",
      source: "manual",
    },
  ]);
});

test("explains a digit too many before the user saves", async () => {
  await renderReadingScreen("AddReading", {
    meter: { digits: 5, decimals: 0 },
  });

  await fillField("Meter reading", "123456");

  expect(screen.getByRole("alert")).toHaveTextContent(
    /This meter has 5 digits/,
  );
});

test.each([
  ["a future date", "2025-06-03 12:00", "400", /in the future/],
  [
    "a value above the next reading",
    "2025-02-01 12:00",
    "350",
    /later reading of 300.0 kWh on 1 Mar/,
  ],
  ["a missing value", "2025-04-01 12:00", "", /Enter the number/],
])("refuses %s", async (_name, date, text, message) => {
  const { getReadings } = await renderReadingScreen("AddReading", {
    readings: { "2025-01-01": "100", "2025-03-01": "300" },
  });
  await pressControl("Date and time");
  await pickDate(date);

  await submitReading(text);

  expect(screen.getByRole("alert")).toHaveTextContent(message);
  expect(getReadings()).toHaveLength(2);
});

test("saves once on a double tap", async () => {
  const { services } = await renderReadingScreen("AddReading");
  await fillField("Meter reading", "120");
  const saveButton = screen.getByRole("button", { name: "Save reading" });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(services.haptics.getEvents()).toEqual(["success"]);
});

test("keeps the input when the write fails", async () => {
  const { services, getReadings } = await renderReadingScreen("AddReading");
  services.storage.failWrites();

  await submitReading("120");

  expect(screen.getByRole("alert")).toHaveTextContent(/could not be saved/);
  expect(screen.getByLabelText("Meter reading")).toHaveDisplayValue("120");
  expect(getReadings()).toEqual([]);
});

test("saves a blocked reading after the purchase without retyping", async () => {
  const { store, getReadings } = await renderReadingScreen("AddReading", {
    entitlement: "none",
  });
  await act(async () => store.dispatch(firstReadingUsed()));
  await submitReading("120");
  expect(getReadings()).toEqual([]);

  await pressControl("Start free month");
  await pressControl("Back to your reading");
  await pressControl("Save reading");

  expect(getReadings()).toMatchObject([{ value: "120" }]);
});

test("asks before it discards the input", async () => {
  await renderReadingScreen("AddReading");
  await fillField("Meter reading", "120");

  await pressControl("Close");
  await pressControl("Keep editing");

  expect(screen.getByLabelText("Meter reading")).toHaveDisplayValue("120");
});

describe("opened by a link", () => {
  test("says that an unknown meter was not found", async () => {
    await renderReadingScreen("AddReading", { meter: { id: "another-meter" } });

    expect(
      screen.getByRole("heading", { name: "Meter not found" }),
    ).toBeOnTheScreen();
  });

  test("shows the form once a binned meter is restored", async () => {
    await renderReadingScreen("AddReading", {
      meter: { deletedAt: "2025-05-30T00:00:00.000Z" },
    });

    await pressControl("Restore");

    expect(screen.getByLabelText("Meter reading")).toBeOnTheScreen();
  });

  test("does not hand a typed value to another meter", async () => {
    const { services, store } = await renderReadingScreen("AddReading");
    await act(async () =>
      store.dispatch(
        recordsChanged({
          upserts: { meters: [buildMeter({ id: "meter-2" })] },
        }),
      ),
    );
    await fillField("Meter reading", "120");

    await act(async () =>
      services.links.receiveUrl("meterblick://reading/meter-2"),
    );

    expect(screen.getByLabelText("Meter reading")).toHaveDisplayValue("");
  });
});
