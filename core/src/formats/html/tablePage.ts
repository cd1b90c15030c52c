import { markup } from './markup';
import { renderHeading, type HtmlPage, type PageHeading } from './page';
import { renderTable, type TableColumn } from './table';

/** Formatted text in the page's language. */
export interface PrintableTable extends Pick<PageHeading, 'title' | 'number' | 'marks' | 'fields'> {
  columns: TableColumn[];
  rows: string[][];
}

export function buildTablePage(table: PrintableTable & PageHeading): HtmlPage {
  const { language, number, columns } = table;
  const title = number ? `${table.title} ${number}` : table.title;
  const rows = table.rows.map((cells) => ({ cells: cells.map((text) => markup`<bdi>${text}</bdi>`) }));
  return { title, language, body: markup`${renderHeading(table)}${renderTable(title, columns, rows)}` };
}
