import { markup, type Markup, type MarkupValue } from './markup';

export interface TableColumn {
  label: string;
  /** Only `text` wraps. */
  kind: 'text' | 'code' | 'number' | 'index';
}

export interface TableRow {
  cells: MarkupValue[];
  emphasis?: 'heading' | 'subtotal' | 'total';
}

const MIN_DENSE_COLUMN_COUNT = 8;

/** `caption` identifies the document on each page, since it repeats with the column headers. */
export function renderTable(caption: string, columns: readonly TableColumn[], rows: readonly TableRow[]): Markup {
  const renderRow = ({ cells, emphasis }: TableRow) =>
    markup`<tr class="${emphasis}">${columns.map(({ kind }, index) => markup`<td class="${kind}">${cells[index]}</td>`)}</tr>`;
  return markup`
    <table class="rows ${columns.length >= MIN_DENSE_COLUMN_COUNT && 'dense'}">
      <thead>
        <tr class="caption"><th class="secondary" colspan="${columns.length}">${caption}</th></tr>
        <tr class="columns">${columns.map(({ label, kind }) => markup`<th class="${kind}">${label}</th>`)}</tr>
      </thead>
      <tbody>${rows.map(renderRow)}</tbody>
    </table>`;
}
