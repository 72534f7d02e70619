import { buildFileName } from "../../../domain/fileNames";
import { buildMeterLink } from "../../../domain/links/meterLink";
import { html } from "../../../domain/reports/html";
import { renderQrCode } from "../../../domain/reports/qrCode";
import { describeMeterNumber } from "./meterTexts";
import { renderDocument } from "./renderDocument";
import { createBlock } from "./sections";

const LABELS_PER_ROW = 2;
const LABEL_ROW_HEIGHT = 146;

function renderLabel(meter, property, locale) {
  return html`<div class="label">
    ${renderQrCode(buildMeterLink(meter.qrToken))}
    <div>
      <h3>${meter.name}</h3>
      <p>${property?.name}</p>
      <p>${describeMeterNumber(meter.number, locale)}</p>
      <small>${locale.t("reports.label.caption")}</small>
    </div>
  </div>`;
}

/** A task that returns the sheet with a QR label for each of `meters`. */
export function* buildLabelSheet({ property, meters }, locale) {
  const sections = [];
  for (let index = 0; index < meters.length; index += LABELS_PER_ROW) {
    const labels = meters
      .slice(index, index + LABELS_PER_ROW)
      .map((meter) => renderLabel(meter, property, locale));
    sections.push(
      createBlock(LABEL_ROW_HEIGHT, html`<div class="row">${labels}</div>`),
    );
    yield index / meters.length;
  }

  const sheetName = locale.t("reports.label.title", { count: meters.length });
  const { name } = meters.length === 1 ? meters[0] : property;
  return renderDocument(
    {
      title: `${sheetName} · ${name}`,
      fileName: buildFileName([sheetName, name], "pdf"),
      sections,
    },
    locale,
  );
}
