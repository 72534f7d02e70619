import { screen } from "@testing-library/react-native";

import { buildBillRecords } from "../testing/buildBillRecords";
import { renderApp } from "../testing/renderApp";
import { fillField, pressControl } from "../testing/userActions";

function renderRadar() {
  return renderApp({
    records: buildBillRecords(),
    route: ["BillingRadar", { meterId: "meter-1" }],
  });
}

async function compareOfferAndLeave() {
  await pressControl("Check another tariff");
  await fillField(/^Unit price/, "28");
  await fillField(/^Standing charge/, "150");
  await fillField(/^First-year bonus/, "100");
  await pressControl("Compare");
  await screen.findByText("€1,072");
  await pressControl("Back");
}

test("the offer's fields are empty after leaving the tariff check", async () => {
  await renderRadar();
  await compareOfferAndLeave();

  await pressControl("Check another tariff");

  expect(screen.getByLabelText(/^Unit price/)).toHaveDisplayValue("");
  expect(screen.getByLabelText(/^Standing charge/)).toHaveDisplayValue("");
  expect(screen.getByLabelText(/^First-year bonus/)).toHaveDisplayValue("");
});

test("an offer is not stored", async () => {
  const { services, store } = await renderRadar();
  const state = store.getState();

  await compareOfferAndLeave();

  expect(store.getState()).toBe(state);
  expect(JSON.stringify(services.storage.getEntries())).not.toMatch(
    /\b(28|150)\b/,
  );
});

test("an offer causes no network request", async () => {
  const fetchSpy = jest
    .spyOn(globalThis, "fetch")
    .mockRejectedValue(new Error("Unexpected fetch"));
  const { services } = await renderRadar();

  await compareOfferAndLeave();

  expect(services.backend.getRequests()).toEqual([]);
  expect(fetchSpy).not.toHaveBeenCalled();
});
