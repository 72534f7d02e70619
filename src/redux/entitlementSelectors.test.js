import { buildMeter } from "../../testing/builders";
import {
  selectCanSaveReading,
  selectEntitlement,
  selectIsPro,
} from "./entitlementSelectors";
import { firstReadingUsed, storeEntitlementReceived } from "./entitlementSlice";
import { recordsChanged } from "./recordActions";
import { rootReducer } from "./rootReducer";

const legacyInstallDetected = storeEntitlementReceived({
  status: "none",
  isLegacyFree: true,
});

function buildState(...actions) {
  return actions.reduce(rootReducer, undefined);
}

function listMetersAcceptingReadings(meters) {
  const state = buildState(
    firstReadingUsed(),
    legacyInstallDetected,
    recordsChanged({ upserts: { meters } }),
  );
  return meters
    .map((meter) => meter.id)
    .filter((id) => selectCanSaveReading(state, id));
}

test("allows the first reading without a subscription", () => {
  const state = buildState(storeEntitlementReceived({ status: "none" }));

  expect(selectCanSaveReading(state, "meter-1")).toBe(true);
});

test.each([
  ["none", false],
  ["expired", false],
  ["trial", true],
  ["active", true],
])("with status %s, allowing a second reading is %s", (status, expected) => {
  const state = buildState(
    firstReadingUsed(),
    storeEntitlementReceived({ status }),
  );

  expect(selectCanSaveReading(state, "meter-1")).toBe(expected);
});

test("reports a subscription that the store no longer lists as expired", () => {
  const state = buildState(
    storeEntitlementReceived({ status: "active" }),
    storeEntitlementReceived({ status: "none" }),
  );

  expect(selectEntitlement(state).status).toBe("expired");
});

describe("legacyFree", () => {
  const april = buildMeter({
    id: "april",
    createdAt: "2025-04-01T00:00:00.000Z",
    sortIndex: 0,
  });
  const january = buildMeter({
    id: "january",
    createdAt: "2025-01-01T00:00:00.000Z",
    sortIndex: 1,
  });
  const february = buildMeter({
    id: "february",
    createdAt: "2025-02-01T00:00:00.000Z",
    sortIndex: 2,
  });
  const march = buildMeter({
    id: "march",
    createdAt: "2025-03-01T00:00:00.000Z",
    sortIndex: 3,
  });

  test("allows readings on the three oldest meters, whatever their display order", () => {
    const ids = listMetersAcceptingReadings([april, january, february, march]);

    expect(ids).toEqual(["january", "february", "march"]);
  });

  test("does not count a meter in the bin", () => {
    const binned = { ...january, deletedAt: "2025-05-01T00:00:00.000Z" };

    const ids = listMetersAcceptingReadings([binned, february, march, april]);

    expect(ids).toEqual(["february", "march", "april"]);
  });

  test("is not Pro", () => {
    expect(selectIsPro(buildState(legacyInstallDetected))).toBe(false);
  });

  test("survives an answer without the flag", () => {
    const state = buildState(
      legacyInstallDetected,
      storeEntitlementReceived({ status: "none", isLegacyFree: false }),
    );

    expect(selectEntitlement(state).status).toBe("legacyFree");
  });
});
