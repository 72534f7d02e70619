// Bars need pixel heights only, so this is where Decimals become numbers.

function getMeasuredRatio({ usage, measuredUsage, isEstimated }) {
  if (usage.isZero()) return isEstimated ? 0 : 1;
  return measuredUsage.toNumber() / usage.toNumber();
}

export function toUsageBar(month) {
  return {
    key: month.month,
    value: month.usage.toNumber(),
    measuredRatio: getMeasuredRatio(month),
    markerValue: month.yearBefore?.usage.toNumber(),
  };
}

/** Feed-in earnings are negative costs, and are drawn upwards too. */
export function toCostBar(month) {
  const costBefore = month.yearBefore?.cost;
  const hasSameCurrency = costBefore?.currency === month.cost.currency;

  return {
    ...toUsageBar(month),
    value: month.cost.total.abs().toNumber(),
    markerValue: hasSameCurrency
      ? costBefore.total.abs().toNumber()
      : undefined,
  };
}
