import { html } from "../../../domain/reports/html";
import { paginateSections } from "../../../domain/reports/pagination";
import { DOCUMENT_STYLES } from "./documentStyles";

const PIXELS_PER_POINT = 96 / 72;
const PAGE_HEADER_HEIGHT = 36;
// Room for text that wraps more often than estimated.
const RESERVED_HEIGHT = 30;

/**
 * Returns the document that the printer service takes. A section is
 * `{ headerHeight, rows: [{ height, markup }], render(rowMarkups) }`, in CSS pixels.
 *
 * Pages are split here because iOS does not repeat table headers. The body has a
 * fixed width because iOS otherwise prints a pixel 7% larger than Android does.
 */
export function renderDocument(
  { title, fileName, sections },
  { t, language, paper },
) {
  const contentWidth = Math.floor(
    (paper.width - 2 * paper.margin) * PIXELS_PER_POINT,
  );
  const contentHeight = (paper.height - 2 * paper.margin) * PIXELS_PER_POINT;
  const pages = paginateSections(
    sections,
    contentHeight - PAGE_HEADER_HEIGHT - RESERVED_HEIGHT,
  );

  const pageMarkups = pages.map(
    (pageSections, index) =>
      html`<div class="page">
        <header>
          <b>${t("common.appName")}</b>
          <span class="muted">${title}</span>
          ${t("reports.document.page", { page: index + 1, pageCount: pages.length })}
        </header>
        ${pageSections.map(({ rows, render }) => render(rows.map((row) => row.markup)))}
      </div>`,
  );

  const markup = html`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${contentWidth}" />
        <title>${title}</title>
        ${DOCUMENT_STYLES}
        <style>
          @page {
            size: ${paper.width}pt ${paper.height}pt;
            margin: ${paper.margin}pt;
          }
        </style>
      </head>
      <body style="width: ${contentWidth}px">
        ${pageMarkups}
      </body>
    </html>`;

  return { html: markup.toString(), fileName, paper };
}
