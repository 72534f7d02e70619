import { addMonths } from "date-fns/addMonths";

import { toLocalDate } from "../dates";
import { Decimal } from "../decimal";
import { findValidRecord } from "../tariffs/validity";
import { MONTHS_PER_YEAR } from "../usage/months";
import { sumAmounts } from "./usageCharges";

function getPaymentsPerYear(advancePayment) {
  return advancePayment?.paymentsPerYear ?? MONTHS_PER_YEAR;
}

/**
 * A payment is due each month on the day that the period starts. With 11
 * payments, the first month has none: the previous period's bill arrives then.
 */
function listPayments(advancePayments, period) {
  const payments = [];
  for (let monthOffset = 0; monthOffset < MONTHS_PER_YEAR; monthOffset += 1) {
    const dueAt = addMonths(period.startMs, monthOffset);
    const advancePayment = findValidRecord(advancePayments, toLocalDate(dueAt));
    const isSkipped =
      monthOffset === 0 && getPaymentsPerYear(advancePayment) < MONTHS_PER_YEAR;
    if (advancePayment && !isSkipped) payments.push({ dueAt, advancePayment });
  }
  return payments;
}

/** Returns one group for each advance record that has payments. */
function groupPayments(advancePayments, payments) {
  return advancePayments.flatMap((advancePayment) => {
    const group = payments.filter(
      (payment) => payment.advancePayment === advancePayment,
    );
    if (group.length === 0) return [];

    const monthlyAmount = new Decimal(advancePayment.monthlyAmount);
    return {
      firstDate: toLocalDate(group[0].dueAt),
      lastDate: toLocalDate(group.at(-1).dueAt),
      paymentCount: group.length,
      monthlyAmount,
      amount: monthlyAmount.times(group.length),
    };
  });
}

/**
 * Returns the advances due in the billing `period`. Those due by `now` count
 * as paid. `isIncomplete` says that the first record starts after a due date.
 */
export function summarizeAdvances(advancePayments, period, now) {
  const payments = listPayments(advancePayments, period);
  const paidPayments = payments.filter(({ dueAt }) => dueAt <= now);
  const groups = groupPayments(advancePayments, payments);
  const total = sumAmounts(groups);
  const paid = sumAmounts(groupPayments(advancePayments, paidPayments));
  const currentAdvance =
    findValidRecord(advancePayments, toLocalDate(now)) ?? advancePayments[0];

  return {
    groups,
    total,
    paid,
    outstanding: total.minus(paid),
    paymentCount: payments.length,
    remainingCount: payments.length - paidPayments.length,
    paymentsPerYear: getPaymentsPerYear(currentAdvance),
    isIncomplete:
      payments.length < getPaymentsPerYear(payments[0]?.advancePayment),
    currentAmount: currentAdvance
      ? new Decimal(currentAdvance.monthlyAmount)
      : null,
  };
}
