import { ApiError, SCAN_TIMEOUT_MS, scanResponseSchema } from '@retail/common/api';
import { Command } from 'commander';
import { readFile } from 'node:fs/promises';
import { createModelClient } from './ai/ModelClient';
import { modelConfigurationSchema, parseConfiguration } from './configuration';
import { runProgram } from './runProgram';
import { createInvoiceReader } from './scan/createInvoiceReader';
import { createInvoiceSource } from './scan/createInvoiceSource';

async function printScan(paths: string[]): Promise<void> {
  const reader = createInvoiceReader(createModelClient(parseConfiguration(modelConfigurationSchema, process.env)));
  const files = await Promise.all(paths.map((path) => readFile(path)));
  const signal = AbortSignal.timeout(SCAN_TIMEOUT_MS);
  try {
    const scan = await reader.readInvoice(await createInvoiceSource(files, signal), signal);
    console.log(
      JSON.stringify(
        scanResponseSchema.parse(scan),
        (key, value: unknown) => (key === 'cropImage' ? undefined : value),
        2,
      ),
    );
  } catch (error) {
    const apiError = error instanceof ApiError ? error : new ApiError('busy');
    console.log(JSON.stringify(apiError.toResponse()));
    throw error;
  }
}

await runProgram(() =>
  new Command('scan-invoice')
    .description(
      'Read a supplier invoice with the configured readers, and print the JSON that /scan returns, without its images.',
    )
    .argument('<files...>', 'one PDF, or JPEG or PNG pages')
    .action(printScan)
    .parseAsync(),
);
