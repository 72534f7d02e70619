import { html } from "../../../domain/reports/html";
import { lightColors as colors } from "../../../theme/colors";
import { getUsageLabel } from "./meterTexts";
import { createHeadedSection, LINE_HEIGHT } from "./sections";

const WIDTH = 681;
const HEIGHT = 140;
const BASELINE_Y = 108;
const MAX_BAR_HEIGHT = 92;
const MAX_BAR_WIDTH = 44;
// With more months, the bars have no values and only some have a month label.
const MAX_LABEL_COUNT = 18;
const PARTIAL_MONTH_OPACITY = 0.4;

/** Returns a divisor or a multiple of 12, so that the same months are labelled each year. */
function getLabelStep(monthCount) {
  const minimumStep = monthCount / MAX_LABEL_COUNT;
  return (
    [1, 2, 3, 6].find((step) => step >= minimumStep) ??
    Math.ceil(minimumStep / 12) * 12
  );
}

function renderText(x, y, text, color = colors.secondaryText) {
  return html`<text x="${x.toFixed(1)}" y="${y.toFixed(1)}" fill="${color}"
    >${text}</text
  >`;
}

export function createMonthlyChart(meter, months, locale) {
  const { t, formatDatePattern, formatUnit, formatUsage } = locale;
  const slotWidth = WIDTH / months.length;
  const barWidth = Math.min(slotWidth * 0.7, MAX_BAR_WIDTH);
  const labelStep = getLabelStep(months.length);
  const maxUsage =
    Math.max(...months.map(({ usage }) => usage.toNumber())) || 1;

  const bars = months.map(({ month, usage, isPartial }, index) => {
    const centerX = (index + 0.5) * slotWidth;
    const height = (usage.toNumber() / maxUsage) * MAX_BAR_HEIGHT;
    const year = month.slice(0, 4);
    const hasLabel = index % labelStep === 0;
    const startsYear =
      hasLabel && !months[index - labelStep]?.month.startsWith(year);
    return [
      html`<rect
        x="${(centerX - barWidth / 2).toFixed(1)}"
        y="${(BASELINE_Y - height).toFixed(1)}"
        width="${barWidth.toFixed(1)}"
        height="${height.toFixed(1)}"
        rx="3"
        opacity="${isPartial ? PARTIAL_MONTH_OPACITY : 1}"
      />`,
      labelStep === 1 &&
        renderText(
          centerX,
          BASELINE_Y - height - 5,
          formatUsage(usage),
          colors.text,
        ),
      hasLabel &&
        renderText(centerX, BASELINE_Y + 15, formatDatePattern(month, "LLL")),
      startsYear && renderText(centerX, BASELINE_Y + 28, year),
    ];
  });

  const heading = t("reports.document.chartHeading", {
    label: getUsageLabel(meter, locale),
    unit: formatUnit(meter.unit),
  });
  const markup = html`<svg
    role="img"
    aria-label="${heading}"
    viewBox="0 0 ${WIDTH} ${HEIGHT}"
    width="100%"
    height="${HEIGHT}"
    display="block"
    overflow="visible"
    fill="${colors[`${meter.type}Bar`]}"
    font-size="10"
    text-anchor="middle"
  >
    ${bars}
    <path d="M0 ${BASELINE_Y + 0.5}H${WIDTH}" stroke="${colors.border}" />
  </svg>`;
  const legend =
    months.some(({ isPartial }) => isPartial) &&
    html`<small>${t("reports.document.partialMonth")}</small>`;
  return createHeadedSection(heading, [
    { height: HEIGHT + LINE_HEIGHT, markup: [markup, legend] },
  ]);
}
