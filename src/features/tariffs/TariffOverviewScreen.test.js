import { screen } from "@testing-library/react-native";

import { buildAdvancePayment, buildTariff } from "../../../testing/builders";
import { buildFlats } from "../../../testing/buildFlats";
import { buildRecords } from "../../../testing/buildRecords";
import { renderApp } from "../../../testing/renderApp";

const route = ["TariffOverview"];

test("shows today's price and advance", async () => {
  const records = buildRecords({
    tariffs: [
      buildTariff({ unitPrice: "0.3" }),
      buildTariff({ validFrom: "2025-07-01", unitPrice: "0.4" }),
    ],
    advancePayments: [buildAdvancePayment({ monthlyAmount: "90" })],
  });

  await renderApp({ route, records, now: "2025-06-01T12:00:00Z" });

  expect(screen.getByText("30 ct/kWh · €90.00 a month")).toBeOnTheScreen();
});

test("shows a first tariff that starts later, because costs already use it", async () => {
  const tariffs = [buildTariff({ validFrom: "2025-07-01", unitPrice: "0.4" })];

  await renderApp({
    route,
    records: buildRecords({ tariffs }),
    now: "2025-06-01T12:00:00Z",
  });

  expect(screen.getByText("40 ct/kWh · no advance")).toBeOnTheScreen();
});

test("shows both prices of a day and night meter", async () => {
  const records = buildRecords({
    meter: { hasNightRegister: true },
    tariffs: [buildTariff({ unitPrice: "0.3", nightUnitPrice: "0.14" })],
  });

  await renderApp({ route, records });

  expect(
    screen.getByText("30 ct/kWh · 14 ct/kWh at night · no advance"),
  ).toBeOnTheScreen();
});

test("renders only the visible rows of 200 meters in one property", async () => {
  await renderApp({ route, records: buildFlats(200) });

  expect(screen.getAllByText(/^No tariff/).length).toBeLessThan(20);
});
