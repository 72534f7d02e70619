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

// Earnings are negative costs. A feed-in month with a net cost has none to draw.
function getBarAmount(meter, { total }) {
  return Math.max(meter.isFeedIn ? -total.toNumber() : total.toNumber(), 0);
}

export function toCostBar(meter, month) {
  const costBefore = month.yearBefore?.cost;
  const hasSameCurrency = costBefore?.currency === month.cost.currency;

  return {
    ...toUsageBar(month),
    value: getBarAmount(meter, month.cost),
    markerValue: hasSameCurrency ? getBarAmount(meter, costBefore) : undefined,
  };
}
