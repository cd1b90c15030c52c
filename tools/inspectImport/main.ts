import { DATE_ORDERS, partyTypeSchema } from '@retail/core/domain';
import { BALANCE_SIDES, DECIMAL_SEPARATORS, TABLE_KINDS } from '@retail/core/formats/spreadsheets';
import { Option, program } from 'commander';
import { parseCountOption } from '../parseCountOption';
import { inspectFile, type InspectOptions } from './inspectFile';

await program
  .name('inspect-import')
  .description('Prints as JSON what the app would import from a spreadsheet or a UBL invoice.')
  .argument('<file>', 'a CSV, XLSX, XLS or UBL file')
  .addOption(new Option('--kind <kind>', 'what a spreadsheet lists (default: by its headers)').choices(TABLE_KINDS))
  .option('--sheet <name>', 'the sheet to read, when several have data')
  .option('--header-row <number>', 'the row that holds the headers', parseCountOption)
  .addOption(new Option('--decimal-separator <name>', 'for numbers such as 1.250').choices(DECIMAL_SEPARATORS))
  .addOption(new Option('--date-order <order>', 'for dates such as 01/02/2028').choices(DATE_ORDERS))
  .addOption(new Option('--party-type <type>', 'for rows that name no type').choices(partyTypeSchema.options))
  .addOption(
    new Option('--supplier-balance <side>', "the side of a supplier's positive balance").choices(BALANCE_SIDES),
  )
  .action(async (path: string, options: InspectOptions) => {
    const inspection = await inspectFile(path, options).catch((error: unknown) =>
      program.error(`Cannot read the file: path=${path}, cause=${String(error)}`),
    );
    console.log(JSON.stringify(inspection, null, 2));
    for (const { row, message } of inspection.errors) console.error(row ? `Row ${row}: ${message}` : message);
    process.exitCode = inspection.errors.length === 0 ? 0 : 1;
  })
  .parseAsync();
