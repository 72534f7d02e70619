import { countCalendarDays } from "../../../domain/costs/standingCharge";
import { getPricedUnit } from "../../../domain/meters/meterTypes";
import { toInclusiveDates } from "../../../domain/usage/timeRange";
import {
  formatMeterAmount,
  formatMeterUsage,
  getEstimateLabel,
} from "./meterTexts";
import { createTable, createTableRow } from "./sections";

function describeGasConversion({ usage, energy, gasFactors }, meter, locale) {
  const { t, appendUnit, formatExactNumber, formatNumber } = locale;
  return t(`reports.gasConversion.${gasFactors.calorificUnit}`, {
    volume: formatMeterUsage(usage, meter, locale),
    calorificValue: formatExactNumber(gasFactors.calorificValue),
    correctionFactor: formatExactNumber(gasFactors.correctionFactor),
    energy: appendUnit(formatNumber(energy), "kWh"),
  });
}

function createSegmentRows(columns, segment, meter, locale) {
  const {
    t,
    appendUnit,
    formatDateRange,
    formatMoney,
    formatNumber,
    formatUnitPrice,
  } = locale;
  const { currency, standingChargeYear } = segment.tariff;
  const { firstDate, lastDate } = toInclusiveDates(segment.range);
  const pricedUnit = getPricedUnit(meter);

  const chargeRows = segment.charges.map(
    ({ kind, quantity, price, amount }, index) =>
      createTableRow(
        columns,
        {
          dates: index === 0 ? formatDateRange(firstDate, lastDate) : "",
          item: t(`reports.charges.${meter.isFeedIn ? "feedIn" : kind}`),
          quantity: appendUnit(
            formatNumber(quantity, {
              maxDecimals: segment.energy ? 2 : Math.max(meter.decimals, 2),
            }),
            pricedUnit,
          ),
          price: formatUnitPrice(price, currency, pricedUnit),
          amount: formatMeterAmount(amount, currency, meter, locale),
        },
        {
          remarks: segment.energy
            ? [describeGasConversion(segment, meter, locale)]
            : [],
        },
      ),
  );
  if (segment.standingCharge.isZero()) return chargeRows;

  const dayCount = countCalendarDays(segment.range);
  const standingChargeRow = createTableRow(columns, {
    item: t("reports.charges.standing"),
    quantity: t("forecast.explanation.days", {
      count: dayCount.toNumber(),
      value: formatNumber(dayCount),
    }),
    price: t("reports.document.perYear", {
      amount: formatMoney(standingChargeYear, currency),
    }),
    amount: formatMeterAmount(segment.standingCharge, currency, meter, locale),
  });
  return [...chargeRows, standingChargeRow];
}

export function createCostTable(meter, cost, locale) {
  const { t } = locale;
  const columns = [
    { key: "dates", label: t("reports.period.title"), width: 32, isText: true },
    { key: "item", label: t("reports.document.item"), width: 18, isText: true },
    { key: "quantity", label: t("reports.document.quantity"), width: 17 },
    { key: "price", label: t("reports.document.price"), width: 18 },
    { key: "amount", label: t("reports.document.amount"), width: 15 },
  ];
  const totalCells = {
    dates: t("reports.document.total"),
    amount: formatMeterAmount(cost.total, cost.currency, meter, locale),
  };

  return createTable(getEstimateLabel(meter, locale), columns, [
    ...cost.segments.flatMap((segment) =>
      createSegmentRows(columns, segment, meter, locale),
    ),
    createTableRow(columns, totalCells, { className: "total" }),
  ]);
}
