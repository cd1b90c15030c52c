import { defineQuery, type Page } from '../framework';
import { readAccountPage, type AccountDocumentRow, type AccountSearch } from './accountDocuments';
import {
  chooseDocumentIndex,
  readVisiblePage,
  selectDocumentRows,
  type ConversionColumn,
  type DocumentListRow,
} from './documentRows';
import { readTaxPage, type TaxSearch } from './taxDocuments';

export type DocumentSearch = Partial<AccountSearch & TaxSearch>;
export type ListedDocument = DocumentListRow & Partial<AccountDocumentRow & ConversionColumn>;

/**
 * The documents that the user may see, newest first. With `account` or `taxCategory`, those that posted to it, with
 * `accountAmount`.
 */
export const listDocuments = defineQuery({
  permission: 'anyUser',
  async run(context, search: DocumentSearch): Promise<Page<ListedDocument>> {
    if (search.account) return readAccountPage(context, { ...search, account: search.account });
    if (search.taxCategory) return readTaxPage(context, { ...search, taxCategory: search.taxCategory });
    return readVisiblePage(context, search, (filter) =>
      selectDocumentRows(context.db, chooseDocumentIndex(context.user, filter)),
    );
  },
});
