import { visitInSlices } from '../../platform';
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

function renderRow(columns: readonly TableColumn[], { cells, emphasis }: TableRow): Markup {
  return markup`<tr class="${emphasis}">${columns.map(({ kind }, index) => markup`<td class="${kind}">${cells[index]}</td>`)}</tr>`;
}

function wrapRows(caption: string, columns: readonly TableColumn[], rows: Markup[]): Markup {
  return markup`
    <table class="rows ${columns.length >= MIN_DENSE_COLUMN_COUNT && 'dense'}">
      <thead>
        <tr class="caption"><th class="secondary" colspan="${columns.length}">${caption}</th></tr>
        <tr class="columns">${columns.map(({ label, kind }) => markup`<th class="${kind}">${label}</th>`)}</tr>
      </thead>
      <tbody>${rows}</tbody>
    </table>`;
}

/** `caption` identifies the document on each page, since it repeats with the column headers. */
export function renderTable(caption: string, columns: readonly TableColumn[], rows: readonly TableRow[]): Markup {
  return wrapRows(
    caption,
    columns,
    rows.map((row) => renderRow(columns, row)),
  );
}

/** Like `renderTable`, in time slices. */
export async function renderLongTable(
  caption: string,
  columns: readonly TableColumn[],
  rows: Iterable<TableRow>,
): Promise<Markup> {
  const renderedRows: Markup[] = [];
  await visitInSlices(rows, (row) => {
    renderedRows.push(renderRow(columns, row));
  });
  return wrapRows(caption, columns, renderedRows);
}
