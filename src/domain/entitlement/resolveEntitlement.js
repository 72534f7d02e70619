import { addDays } from "date-fns/addDays";

/** How long a renewing subscription stays valid past `expiresAt` without a newer answer. */
const OFFLINE_GRACE_DAYS = 7;
const STATUSES_BY_RANK = ["none", "expired", "legacyFree", "trial", "active"];

export const LEGACY_FREE_METER_LIMIT = 3;

export function isProStatus(status) {
  return status === "trial" || status === "active";
}

function hasLapsed({ status, expiresAt, willRenew }, now) {
  if (!isProStatus(status) || !expiresAt) return false;
  return (
    now >= addDays(new Date(expiresAt), willRenew ? OFFLINE_GRACE_DAYS : 0)
  );
}

/**
 * Returns the better of the cached store and account entitlements at `now`, as
 * `{ status, plan?, expiresAt?, willRenew?, source? }`. `source` is "store" or "account".
 */
export function resolveEntitlement({ store, account, isLegacyFree }, now) {
  const candidates = [
    store && { ...store, source: "store" },
    account && { ...account, source: "account" },
  ];

  let best = {
    status: isLegacyFree || account?.isLegacyFree ? "legacyFree" : "none",
  };
  for (const candidate of candidates.filter(Boolean)) {
    const status = hasLapsed(candidate, now) ? "expired" : candidate.status;
    if (
      STATUSES_BY_RANK.indexOf(status) > STATUSES_BY_RANK.indexOf(best.status)
    ) {
      best = { ...candidate, status };
    }
  }
  return best;
}
