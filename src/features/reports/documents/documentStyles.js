import { html } from "../../../domain/reports/html";
import { lightColors as colors } from "../../../theme/colors";

// Pagination relies on the heights here; the sections repeat them as constants.
export const DOCUMENT_STYLES = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    color: ${colors.text};
    font:
      11px/15px -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  .page + .page {
    break-before: page;
  }
  header {
    display: flex;
    gap: 24px;
    height: 26px;
    margin-bottom: 10px;
    border-bottom: 2px solid ${colors.text};
    white-space: nowrap;
  }
  header span {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
  }
  h1 {
    padding-top: 10px;
    font-size: 26px;
    line-height: 32px;
  }
  h2 {
    padding: 20px 0 6px;
    font-size: 14px;
    line-height: 18px;
  }
  small,
  .muted {
    color: ${colors.secondaryText};
  }
  small {
    display: block;
    font-size: 10px;
  }
  .lead {
    padding: 2px 0 12px;
    font-size: 14px;
    line-height: 20px;
  }
  .row {
    display: flex;
    gap: 10px;
    padding-top: 10px;
  }
  .row > * {
    flex: 1;
    min-width: 0;
  }
  .card {
    padding: 10px 12px;
    border: 1px solid ${colors.border};
    border-radius: 12px;
    background: ${colors.background};
  }
  .figure {
    font-size: 20px;
    font-weight: 700;
    line-height: 30px;
  }
  table {
    width: 100%;
    border-spacing: 0;
    table-layout: fixed;
  }
  th,
  td {
    padding: 3px 6px;
    text-align: right;
    vertical-align: top;
  }
  th {
    background: ${colors.neutralContainer};
    color: ${colors.secondaryText};
    font-size: 10px;
  }
  td {
    border-top: 1px solid ${colors.border};
  }
  .text {
    text-align: left;
  }
  .total td {
    border-color: ${colors.text};
    font-weight: 700;
  }
  .remark td {
    padding-top: 0;
    border: 0;
  }
  .signature {
    margin-top: 60px;
    padding-top: 4px;
    border-top: 1px solid;
  }
  .label {
    display: flex;
    flex: 0 0 335px;
    align-items: center;
    height: 136px;
    padding-right: 10px;
    border: 1px dashed ${colors.inputBorder};
  }
  .label svg {
    flex: none;
    width: 134px;
    height: 134px;
  }
  .label h3 {
    font-size: 15px;
    line-height: 18px;
  }
  .label h3,
  .label p {
    display: -webkit-box;
    margin-bottom: 3px;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
</style>`;
