import { spreadsheetText } from '@retail/core/formats/i18n/en';

const { kinds, fields, choices, errors } = spreadsheetText;

export const spreadsheets = {
  title: 'Import and export',
  items: {
    import: 'Import items',
    importHint: 'Prices, units and opening stock from Excel or CSV',
    template: 'Item template',
    export: 'Export items',
  },
  parties: {
    import: 'Import customers and suppliers',
    importHint: 'Names and opening balances from Excel or CSV',
    template: 'Customer and supplier template',
    export: 'Export customers and suppliers',
  },
  templateHint: 'An empty Excel sheet with instructions',
  exportHint: 'A file that you can edit and import again',
  row: 'Row {{row}}',
  column: 'Column {{letter}}',
  columns: {
    title: 'Columns of the file',
    hint: 'Tap a column to change what it is imported as.',
    sheet: 'Sheet',
    headerRow: 'Header row',
    noHeader: 'No header',
    skip: 'Not imported',
    ignored: 'Columns that are not imported: {{headers}}',
  },
  questions: {
    sheet: 'Several sheets have data. Which one do you want to import now?',
    chooseColumns: 'Choose the columns',
    number: '“{{column}}” has the number {{value, ltr}}, which can be read in two ways. Which is right?',
    date: '“{{column}}” has the date {{value, ltr}}, which can be read in two ways. Which is right?',
    balance: "What does a supplier's positive balance mean in this file?",
    partyType: 'Some names have no type. What are they?',
  },
  conventions: {
    point: 'Point for decimals, comma for thousands',
    comma: 'Comma for decimals, point for thousands',
    dayFirst: 'The day comes first',
    monthFirst: 'The month comes first',
    credit: 'We owe the supplier',
    debit: 'The supplier owes us',
  },
  preview: {
    tabs: {
      errors: 'Errors ({{rowCount}})',
      create: 'New ({{rowCount}})',
      update: 'Updated ({{rowCount}})',
      none: 'Unchanged ({{rowCount}})',
    },
    previousName: 'Was: {{previousName}}',
    skippedRows: 'Left out as totals or headers: {{rowNames}}',
    empty: 'Nothing to import in this sheet',
  },
  notices: {
    costMissing:
      'Items with a quantity and no cost: {{recordCount}}. Their quantities are left out. Add the cost and import the file again.',
    stockHasHistory:
      'Items that already have stock movements: {{recordCount}}. Their quantities stay as they are. Change them with a stock count.',
    balanceHasHistory: 'Accounts that already have entries: {{recordCount}}. Their balances stay as they are.',
    openingNotPermitted:
      'Opening quantities or balances that you have no permission to enter: {{recordCount}}. The owner can import the file again to add them.',
  },
  noticeBadges: {
    costMissing: 'Quantity needs a cost',
    stockHasHistory: 'Quantity stays',
    balanceHasHistory: 'Balance stays',
    openingNotPermitted: 'No opening figure',
  },
  refusal: {
    title: 'This file cannot be imported',
    pickFile: 'Choose another file',
    reset: 'Undo my choices',
  },
  run: {
    reading: 'Reading the file…',
    checking: 'Checking the rows…',
    start: 'Import',
    startAll: 'Import ({{totalCount}})',
    startValid: 'Import the valid ones ({{totalCount}})',
    progress: 'Saved {{processedCount}} of {{totalCount}}',
    stop: 'Stop',
  },
  rejected: {
    action: 'Save the rejected rows',
    title: 'Rejected rows',
    hint: 'An Excel file of these rows alone, with what to correct beside each. Correct it and import it.',
  },
  outcome: {
    complete: 'Import finished',
    stopped: 'Import stopped',
    savedCount: 'Created or updated: {{savedCount}}',
    resume: 'Saved so far: {{savedCount}}. Import the same file again to continue. Nothing is added twice.',
    correctErrors: 'These rows were not imported. Correct them and import the file again. Nothing is added twice.',
  },
  kinds,
  fields,
  choices,
  errors,
};
