import { isTank } from "../../../domain/readings/registers";
import { html } from "../../../domain/reports/html";
import {
  describeCoverage,
  describeMeterType,
  formatBoundaryValues,
  formatMeterAmount,
  formatMeterUsage,
  getRegisterName,
  getUsageLabel,
  MISSING_VALUE,
} from "./meterTexts";
import {
  countLines,
  createBlock,
  createParagraph,
  LINE_HEIGHT,
  ROW_GAP,
} from "./sections";

const CARD_PADDING_HEIGHT = 22;
const FIGURE_HEIGHT = 30;

function createDetails({ meter, property, now }, { meterNumber }, locale) {
  const { t, formatDate, formatQuantity } = locale;
  const details = [
    [t("reports.document.property"), property?.name ?? MISSING_VALUE],
    [t("reports.document.meterType"), describeMeterType(meter, locale)],
    meterNumber && [t("reports.document.meterNumber"), meterNumber],
    isTank(meter) && [
      t("reports.document.capacity"),
      formatQuantity(meter.tankCapacity, meter.unit),
    ],
    [t("reports.document.createdOn"), formatDate(now)],
  ].filter(Boolean);

  const lineCount = Math.max(
    ...details.map(([, text]) => countLines(text, 1 / details.length)),
  );
  const items = details.map(
    ([label, text]) => html`<div><small>${label}</small><b>${text}</b></div>`,
  );
  return createBlock(
    ROW_GAP + (1 + lineCount) * LINE_HEIGHT,
    html`<div class="row">${items}</div>`,
  );
}

/** A card is `{ label, figures, detail }`; falsy `cards` are omitted. */
function createCardRow(cards) {
  const cardMarkups = cards.filter(Boolean).map(
    ({ label, figures, detail }) =>
      html`<div class="card">
        <small>${label}</small>
        ${figures.map((figure) => html`<p class="figure">${figure}</p>`)}
        <small>${detail}</small>
      </div>`,
  );
  const height =
    ROW_GAP +
    CARD_PADDING_HEIGHT +
    2 * LINE_HEIGHT +
    cards[0].figures.length * FIGURE_HEIGHT;
  return createBlock(height, html`<div class="row">${cardMarkups}</div>`);
}

function buildBoundaryCard(label, boundary, meter, locale) {
  const { t, formatDate } = locale;
  return {
    label,
    figures: formatBoundaryValues(boundary, meter, locale),
    detail: t(
      boundary.isInterpolated
        ? "reports.document.calculatedFor"
        : "reports.document.readOn",
      { date: formatDate(boundary.date) },
    ),
  };
}

function describeUsageParts({ usage, nightUsage, energy }, meter, locale) {
  if (energy) return locale.formatQuantity(energy, "kWh");
  if (!meter.hasNightRegister) return null;
  return [usage.minus(nightUsage), nightUsage]
    .map(
      (part, registerIndex) =>
        `${getRegisterName(registerIndex, locale)} ${locale.formatUsage(part)}`,
    )
    .join(" · ");
}

function createTotals(meter, { summary, dailyUsage }, locale) {
  const { t, formatQuantity } = locale;
  const { cost } = summary;
  return createCardRow([
    {
      label: getUsageLabel(meter, locale),
      figures: [formatMeterUsage(summary.usage, meter, locale)],
      detail: describeUsageParts(summary, meter, locale),
    },
    {
      label: t("reports.document.perDay"),
      figures: [formatQuantity(dailyUsage, meter.unit)],
      detail: t("reports.document.average"),
    },
    cost && {
      label: meter.isFeedIn
        ? t("reports.document.earnings")
        : t("reports.document.cost"),
      figures: [formatMeterAmount(cost.total, cost.currency, meter, locale)],
      detail: t("common.estimate"),
    },
  ]);
}

/** Returns the sections with the meter's details, its start and end values and the totals. */
export function createMeterOverview(source, period, locale) {
  const { meter } = source;
  const { t } = locale;
  const remarks = [
    describeCoverage(period, locale),
    period.transitionReadings.length > 0 &&
      t("reports.document.transitionRemark"),
  ].filter(Boolean);

  return [
    createDetails(source, period, locale),
    createCardRow([
      buildBoundaryCard(
        t("reports.document.start"),
        period.start,
        meter,
        locale,
      ),
      period.summary &&
        buildBoundaryCard(t("reports.document.end"), period.end, meter, locale),
    ]),
    period.summary && createTotals(meter, period, locale),
    ...remarks.map(createParagraph),
  ].filter(Boolean);
}
