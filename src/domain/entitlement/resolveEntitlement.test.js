import { getGraceStart, resolveEntitlement } from "./resolveEntitlement";

const RENEWING = {
  status: "active",
  expiresAt: "2025-06-01T00:00:00.000Z",
  willRenew: true,
};
const CANCELLED = { ...RENEWING, willRenew: false };

function resolveStatus(cache, instant) {
  return resolveEntitlement(cache, new Date(instant)).status;
}

test("is none without any answer", () => {
  expect(resolveStatus({ store: null, account: null }, "2025-05-01")).toBe(
    "none",
  );
});

test("keeps a cancelled subscription active until expiresAt", () => {
  expect(resolveStatus({ store: CANCELLED }, "2025-05-31T23:59:59Z")).toBe(
    "active",
  );
});

test("expires a cancelled subscription at expiresAt", () => {
  expect(resolveStatus({ store: CANCELLED }, "2025-06-01T00:00:00Z")).toBe(
    "expired",
  );
});

test("keeps a renewing subscription active for 7 days past expiresAt", () => {
  expect(resolveStatus({ store: RENEWING }, "2025-06-07T23:59:59Z")).toBe(
    "active",
  );
});

test("expires a renewing subscription that is unconfirmed after 7 days", () => {
  expect(resolveStatus({ store: RENEWING }, "2025-06-08T00:00:00Z")).toBe(
    "expired",
  );
});

test("takes the account's subscription when the store has none", () => {
  const cache = { store: { status: "none" }, account: RENEWING };

  expect(resolveEntitlement(cache, new Date("2025-05-01"))).toMatchObject({
    status: "active",
    source: "account",
  });
});

test("prefers the store when both report the same status", () => {
  const cache = { store: RENEWING, account: RENEWING };

  expect(resolveEntitlement(cache, new Date("2025-05-01")).source).toBe(
    "store",
  );
});

test("returns to legacyFree after a subscription lapses", () => {
  expect(
    resolveStatus({ store: CANCELLED, isLegacyFree: true }, "2025-07-01"),
  ).toBe("legacyFree");
});

test("takes legacyFree from the account", () => {
  const account = { status: "none", isLegacyFree: true };

  expect(resolveStatus({ account }, "2025-07-01")).toBe("legacyFree");
});

test("starts a new grace period for the next unconfirmed renewal", () => {
  const cache = {
    account: RENEWING,
    graceStartedAt: "2025-05-20T00:00:00.000Z",
  };

  expect(getGraceStart(cache, new Date("2025-06-20"))).toBe(
    "2025-06-20T00:00:00.000Z",
  );
});

test("moves a graceStartedAt in the future back to now", () => {
  const cache = { store: RENEWING, graceStartedAt: "2035-01-01T00:00:00.000Z" };

  expect(getGraceStart(cache, new Date("2025-05-01"))).toBe(
    "2025-05-01T00:00:00.000Z",
  );
});
