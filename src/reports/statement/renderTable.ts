import {mapInSlices} from '@ledger/mapInSlices';
import {createPause} from '@utils/timeSlicing';
import {html, type Html, type HtmlContent} from './html';

interface Table {
  title: string;
  /** `kind` is the CSS class of the column's cells. */
  columns: {label: string; kind: 'text' | 'short' | 'amount'}[];
  rows: HtmlContent[][];
  totalRow?: HtmlContent[];
  /** Replaces a table that has no rows. */
  emptyMessage?: string;
}

export async function renderTable({
  title,
  columns,
  rows,
  totalRow,
  emptyMessage,
}: Table): Promise<Html> {
  const heading = html`<h2>${title}</h2>`;
  if (rows.length === 0) {
    return html`${heading}
      <p class="muted">${emptyMessage}</p>`;
  }
  const headerCells = columns.map(
    ({label, kind}) => html`<th scope="col" class="${kind}">${label}</th>`,
  );
  const renderCells = (cells: HtmlContent[]): Html[] =>
    columns.map(
      ({kind}, index) => html`<td class="${kind}">${cells[index]}</td>`,
    );
  const bodyRows = await mapInSlices(
    rows,
    createPause(),
    cells =>
      html`<tr>
        ${renderCells(cells)}
      </tr>`,
  );

  // The total is in the body because a `tfoot` is printed on every page.
  return html`${heading}
    <table>
      <thead>
        <tr>
          ${headerCells}
        </tr>
      </thead>
      <tbody>
        ${bodyRows}
        ${
          totalRow &&
          html`<tr class="total">
            ${renderCells(totalRow)}
          </tr>`
        }
      </tbody>
    </table>`;
}
