import { buildMeter, buildReading, buildTariff } from "../../testing/builders";
import { buildReadingSeries } from "../../testing/buildReadingSeries";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { appStarted, dayChanged } from "./appSlice";
import { recordsChanged } from "./recordActions";
import {
  selectCurrentMonthEstimate,
  selectHistoryPage,
  selectMonthlyProjection,
  selectProjectionError,
  selectRecentMonths,
  selectTankStatus,
} from "./usageSelectors";

async function createStoreWithTenADay() {
  const store = await createLoadedStore();
  store.dispatch(appStarted({ nowMs: Date.parse("2025-04-20") }));
  store.dispatch(
    recordsChanged({
      upserts: {
        meters: [buildMeter(), buildMeter({ id: "meter-2" })],
        readings: buildReadingSeries({
          "2025-01-01": "0",
          "2025-04-11": "1000",
        }),
        tariffs: [buildTariff({ unitPrice: "0.3", standingChargeYear: "0" })],
      },
    }),
  );
  return store;
}

test("prices the estimate of the current month", async () => {
  const store = await createStoreWithTenADay();

  expect(
    selectCurrentMonthEstimate(
      store.getState(),
      "meter-1",
    ).cost.total.toString(),
  ).toBe("90");
});

test("keeps a meter's result when another meter gets a reading", async () => {
  const store = await createStoreWithTenADay();
  const months = selectRecentMonths(store.getState(), "meter-1");

  store.dispatch(
    recordsChanged({
      upserts: { readings: [buildReading({ meterId: "meter-2" })] },
    }),
  );
  selectRecentMonths(store.getState(), "meter-2");

  expect(selectRecentMonths(store.getState(), "meter-1")).toBe(months);
});

test("extends the history when the month changes", async () => {
  const store = await createStoreWithTenADay();
  selectHistoryPage(store.getState(), "meter-1", 0);

  store.dispatch(dayChanged({ nowMs: Date.parse("2025-05-01") }));

  expect(
    selectHistoryPage(store.getState(), "meter-1", 0).months.at(-1).month,
  ).toBe("2025-05");
});

test("reports that a meter without readings cannot be projected", async () => {
  const store = await createStoreWithTenADay();

  expect(selectMonthlyProjection(store.getState(), "meter-2")).toBeNull();
  expect(selectProjectionError(store.getState(), "meter-2")).toBe(
    "needsReading",
  );
});

test("returns null for a meter that no longer exists", async () => {
  const store = await createStoreWithTenADay();

  expect(selectHistoryPage(store.getState(), "unknown", 0)).toBeNull();
  expect(selectTankStatus(store.getState(), "unknown")).toBeNull();
});
