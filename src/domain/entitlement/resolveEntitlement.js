import { addDays } from "date-fns/addDays";

/** How long a subscription stays valid while its renewal is unconfirmed. */
const OFFLINE_GRACE_DAYS = 7;
const STATUSES_BY_RANK = ["none", "expired", "legacyFree", "trial", "active"];

export const LEGACY_FREE_METER_LIMIT = 3;

export function isProStatus(status) {
  return status === "trial" || status === "active";
}

/**
 * Returns the `graceStartedAt` after an attempt to refresh the cached answers at
 * `now`. The grace period begins with the first attempt after a renewal is due,
 * because many users open the app once a month, in a cellar without a signal.
 */
export function getGraceStart({ store, account, graceStartedAt = "" }, now) {
  const nowIso = now.toISOString();
  const isRenewalNewlyDue = [store, account].some(
    (answer) =>
      answer?.willRenew &&
      graceStartedAt < answer.expiresAt &&
      answer.expiresAt <= nowIso,
  );
  // A start in the future was recorded by a clock that has since been corrected.
  return isRenewalNewlyDue || graceStartedAt > nowIso ? nowIso : graceStartedAt;
}

function hasLapsed({ status, expiresAt, willRenew }, graceStartedAt, now) {
  if (!isProStatus(status) || !expiresAt) return false;
  if (!willRenew) return now >= new Date(expiresAt);
  const graceStart = graceStartedAt > expiresAt ? graceStartedAt : expiresAt;
  return now >= addDays(new Date(graceStart), OFFLINE_GRACE_DAYS);
}

/**
 * Returns the better of the cached store and account entitlements at `now`, as
 * `{ status, plan?, expiresAt?, willRenew?, source? }`. `source` is "store" or "account".
 */
export function resolveEntitlement(
  { store, account, isLegacyFree, graceStartedAt },
  now,
) {
  const candidates = [
    store && { ...store, source: "store" },
    account && { ...account, source: "account" },
  ];

  let best = {
    status: isLegacyFree || account?.isLegacyFree ? "legacyFree" : "none",
  };
  for (const candidate of candidates.filter(Boolean)) {
    const status = hasLapsed(candidate, graceStartedAt, now)
      ? "expired"
      : candidate.status;
    if (
      STATUSES_BY_RANK.indexOf(status) > STATUSES_BY_RANK.indexOf(best.status)
    ) {
      best = { ...candidate, status };
    }
  }
  return best;
}
