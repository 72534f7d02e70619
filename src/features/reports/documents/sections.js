import { html } from "../../../domain/reports/html";

// All sizes are CSS pixels and match documentStyles.js.
const CONTENT_WIDTH = 681;
const FONT_SIZE = 11;
const HEADING_HEIGHT = 44;
const ROW_PADDING_HEIGHT = 7;
const REMARK_PADDING_HEIGHT = 3;
const CELL_PADDING_WIDTH = 12;
export const LINE_HEIGHT = 15;
export const ROW_GAP = 10;

// In em. It is above the average, to allow for capitals and wrapping between words.
const CHARACTER_WIDTH = 0.62;

/** Estimates the lines of `text` in `widthShare` (0 to 1) of the page's width. */
export function countLines(text, widthShare = 1, fontSize = FONT_SIZE) {
  const width = CONTENT_WIDTH * widthShare - CELL_PADDING_WIDTH;
  return Math.ceil((text.length * fontSize * CHARACTER_WIDTH) / width);
}

function countAllLines(texts, widthShare) {
  return texts.reduce(
    (lineCount, text) => lineCount + countLines(text, widthShare),
    0,
  );
}

/** A section that is never split. */
export function createBlock(height, markup) {
  return {
    headerHeight: 0,
    rows: [{ height, markup }],
    render: (rowMarkups) => rowMarkups,
  };
}

export function createTitle(title, subtitle) {
  const height = 44 + 32 * countLines(title, 1, 26);
  return createBlock(
    height,
    html`<h1>${title}</h1>
      <p class="lead muted">${subtitle}</p>`,
  );
}

export function createParagraph(text) {
  return createBlock(
    ROW_GAP + LINE_HEIGHT * countLines(text),
    html`<p class="row muted">${text}</p>`,
  );
}

export function createHeadedSection(heading, rows) {
  return {
    headerHeight: HEADING_HEIGHT,
    rows,
    render: (rowMarkups) =>
      html`<h2>${heading}</h2>
        ${rowMarkups}`,
  };
}

/** Falsy `paragraphs` are omitted. */
export function createNotes(heading, paragraphs) {
  const rows = paragraphs.filter(Boolean).map((text) => ({
    height: LINE_HEIGHT * countLines(text),
    markup: html`<small>${text}</small>`,
  }));
  return createHeadedSection(heading, rows);
}

/** A column is `{ label, width, isText }`, with `width` in percent. */
export function createTable(heading, columns, rows) {
  const headerCells = columns.map(
    ({ label, width, isText }) =>
      html`<th class="${isText && "text"}" style="width: ${width}%">
        ${label}
      </th>`,
  );
  return {
    headerHeight: HEADING_HEIGHT + LINE_HEIGHT + ROW_PADDING_HEIGHT,
    rows,
    render: (rowMarkups) =>
      html`<h2>${heading}</h2>
        <table>
          <thead>
            <tr>
              ${headerCells}
            </tr>
          </thead>
          <tbody>
            ${rowMarkups}
          </tbody>
        </table>`,
  };
}

function renderCell([text, detail], { isText }) {
  const content = detail ? html`${text}<small>${detail}</small>` : text;
  return isText
    ? html`<td class="text">${content}</td>`
    : html`<td>${content}</td>`;
}

function renderRemarks(remarks, columnCount) {
  const lines = remarks.map((remark) => html`<small>${remark}</small>`);
  return html`<tr class="remark">
    <td class="text" colspan="${columnCount}">${lines}</td>
  </tr>`;
}

/**
 * `cells` holds a text or `[text, detail]` under each column's `key`. `remarks`
 * are lines under the row, across all columns.
 */
export function createTableRow(
  columns,
  cells,
  { remarks = [], className } = {},
) {
  const cellTexts = columns.map(({ key }) => [cells[key] ?? ""].flat());
  const lineCount = Math.max(
    ...cellTexts.map((texts, index) =>
      countAllLines(texts, columns[index].width / 100),
    ),
  );
  const cellMarkups = cellTexts.map((texts, index) =>
    renderCell(texts, columns[index]),
  );
  const row = {
    height: lineCount * LINE_HEIGHT + ROW_PADDING_HEIGHT,
    markup: html`<tr class="${className}">
      ${cellMarkups}
    </tr>`,
  };
  if (remarks.length === 0) return row;

  return {
    height:
      row.height +
      countAllLines(remarks, 1) * LINE_HEIGHT +
      REMARK_PADDING_HEIGHT,
    markup: [row.markup, renderRemarks(remarks, columns.length)],
  };
}
