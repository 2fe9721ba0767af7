import {LIGHT_COLORS as COLORS} from '@constants/theme/colors';
import {html} from './html';

// System fonts cover every script, and the renderer embeds the glyphs that it uses.
export const STYLESHEET = html`<style>
  @page {
    size: A4;
    margin: 16mm 14mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: ${COLORS.muted};
    }
  }
  body {
    margin: 0;
    font:
      9.5pt/1.4 system-ui,
      sans-serif;
    font-variant-numeric: tabular-nums;
    color: ${COLORS.text};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header {
    padding: 14pt 16pt;
    border-radius: 12pt;
    background: ${COLORS.navy};
    color: ${COLORS.white};
  }
  h1 {
    margin: 0;
    font-size: 21pt;
    line-height: 1.25;
    color: ${COLORS.lime};
  }
  h2 {
    margin: 16pt 0 5pt;
    font-size: 12pt;
    color: ${COLORS.navy};
    break-after: avoid;
  }
  p {
    margin: 4pt 0;
  }
  small,
  dt,
  th,
  .muted {
    color: ${COLORS.muted};
  }
  small,
  dt,
  th {
    font-size: 8pt;
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 6pt;
    margin: 6pt 0;
    break-inside: avoid;
  }
  dl div {
    flex: 1 1 26%;
    padding: 7pt 10pt;
    border-radius: 8pt;
    background: ${COLORS.divider};
  }
  dd {
    margin: 0;
    font-size: 11.5pt;
    font-weight: bold;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr,
  footer {
    break-inside: avoid;
  }
  th,
  td {
    padding: 3.5pt 5pt;
    border-bottom: 0.5pt solid ${COLORS.track};
    text-align: left;
    vertical-align: baseline;
  }
  th {
    border-bottom: 1pt solid ${COLORS.navy};
  }
  .short,
  .amount {
    width: 1%;
    white-space: nowrap;
  }
  .amount {
    padding-left: 14pt;
    text-align: right;
  }
  .total {
    font-weight: bold;
    break-before: avoid;
  }
  .details {
    display: block;
  }
  .warning {
    margin-top: 10pt;
    padding: 9pt 12pt;
    border: 1.5pt solid;
    border-radius: 8pt;
    font-weight: bold;
    color: ${COLORS.alarm};
  }
  .signature {
    display: flex;
    gap: 16pt;
    margin-top: 38pt;
  }
  .signature small {
    flex: 1;
    padding-top: 3pt;
    border-top: 0.75pt solid ${COLORS.text};
  }
</style>`;
