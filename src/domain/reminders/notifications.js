import { subDays } from "date-fns/subDays";

import { toLocalDate } from "../dates";
import { CONTRACT_LEAD_DAYS, listContractNotices } from "./contractNotice";
import { listReadingNotifications } from "./readingNotifications";
import { toLocalInstant } from "./localDates";

/** iOS keeps 64 pending notifications per app and silently drops the rest. */
const MAX_NOTIFICATION_COUNT = 60;
const MAX_CONTRACT_NOTIFICATION_COUNT = 20;
const CONTRACT_TIME_OF_DAY = "10:00";
const TRIAL_LEAD_DAYS = 2;

function takeEarliest(notifications, count) {
  return [...notifications]
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, count);
}

function listTrialNotifications(entitlement, now) {
  if (entitlement.status !== "trial" || !entitlement.expiresAt) return [];

  const fireAt = subDays(new Date(entitlement.expiresAt), TRIAL_LEAD_DAYS);
  if (fireAt <= now) return [];
  return [
    {
      kind: "trialEnd",
      fireAt,
      meters: [],
      deadline: toLocalDate(entitlement.expiresAt),
    },
  ];
}

function listContractNotifications(meters, now) {
  const metersByDeadline = new Map();
  for (const { meter, lastCancellationDate } of listContractNotices(
    meters,
    toLocalDate(now),
  )) {
    if (!metersByDeadline.has(lastCancellationDate))
      metersByDeadline.set(lastCancellationDate, []);
    metersByDeadline.get(lastCancellationDate).push(meter);
  }

  return [...metersByDeadline.keys()]
    .flatMap((deadline) =>
      CONTRACT_LEAD_DAYS.map((leadDays) => ({
        kind: "contractNotice",
        fireAt: subDays(
          toLocalInstant(deadline, CONTRACT_TIME_OF_DAY),
          leadDays,
        ),
        meters: metersByDeadline.get(deadline),
        deadline,
      })),
    )
    .filter(({ fireAt }) => fireAt > now);
}

function createNotificationId({ kind, fireAt, deadline }) {
  return [kind, fireAt.getTime(), deadline].filter(Boolean).join("-");
}

/**
 * Returns every notification that should be pending on the device, earliest
 * first, as `{ id, kind, fireAt, meters, deadline? }`. `kind` is "reading",
 * "nudge", "contractNotice" or "trialEnd".
 */
export function calculateNotifications({
  schedules,
  meters,
  entitlement,
  isTrialReminderEnabled,
  now,
}) {
  // A missed deadline costs money, so frequent reading reminders must not displace these.
  const deadlineNotifications = [
    ...(isTrialReminderEnabled ? listTrialNotifications(entitlement, now) : []),
    ...takeEarliest(
      listContractNotifications(meters, now),
      MAX_CONTRACT_NOTIFICATION_COUNT,
    ),
  ];

  const remainingCount = MAX_NOTIFICATION_COUNT - deadlineNotifications.length;
  const readingNotifications = takeEarliest(
    listReadingNotifications(schedules, now, remainingCount),
    remainingCount,
  );

  return takeEarliest(
    [...deadlineNotifications, ...readingNotifications],
    MAX_NOTIFICATION_COUNT,
  ).map((notification) => ({
    id: createNotificationId(notification),
    ...notification,
  }));
}
