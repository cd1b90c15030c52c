import { visitInSlices } from '../../platform';
import { markup, type Markup, type MarkupValue } from './markup';

export interface TableColumn {
  label: string;
  /** The CSS class of the cells. Only `text` cells wrap. */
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

function renderTableElement(caption: string, columns: readonly TableColumn[], rows: Markup[]): Markup {
  return markup`
    <table class="rows ${columns.length >= MIN_DENSE_COLUMN_COUNT && 'dense'}">
      <thead>
        <tr class="caption"><th class="secondary" colspan="${columns.length}">${caption}</th></tr>
        <tr class="columns">${columns.map(({ label, kind }) => markup`<th class="${kind}">${label}</th>`)}</tr>
      </thead>
      <tbody>${rows}</tbody>
    </table>`;
}

/** `caption` is part of the table header, so it repeats on every printed page. */
export function renderTable(caption: string, columns: readonly TableColumn[], rows: readonly TableRow[]): Markup {
  return renderTableElement(
    caption,
    columns,
    rows.map((row) => renderRow(columns, row)),
  );
}

/** Like `renderTable`, but yields to the event loop between slices of `rows`. */
export async function renderLongTable(
  caption: string,
  columns: readonly TableColumn[],
  rows: Iterable<TableRow>,
): Promise<Markup> {
  const renderedRows: Markup[] = [];
  await visitInSlices(rows, (row) => {
    renderedRows.push(renderRow(columns, row));
  });
  return renderTableElement(caption, columns, renderedRows);
}
