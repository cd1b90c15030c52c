import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

function createNullFields(...names: string[]): Record<string, null> {
  return Object.fromEntries(names.map((name) => [name, null]));
}

/** Satisfies the reply schemas of both the invoice reader and the assistant. */
const REPLY = {
  ...createNullFields(
    'invoiceNo',
    'date',
    'supplierName',
    'currency',
    'discount',
    'freight',
    'vat',
    'withheldTax',
    'total',
  ),
  isCreditNote: false,
  lines: [
    {
      ...createNullFields('unit', 'discountPercent', 'discountAmount', 'lineTotal', 'bonusQty'),
      ...createNullFields('vatPercent', 'barcode', 'lotNo', 'expiry'),
      name: 'Rice',
      qty: 10,
      unitPrice: 7,
    },
  ],
  answer: 'Open Sales.',
  articleIds: [],
};

/** An OpenAI-compatible endpoint on loopback that discards each request and answers after `delayMs`. */
export async function startSlowModel(delayMs: number): Promise<{ host: string; close: () => void }> {
  const body = JSON.stringify({ choices: [{ message: { content: JSON.stringify(REPLY) }, finish_reason: 'stop' }] });
  const server = createServer((request, response) => {
    response.setHeader('content-type', 'application/json');
    request.resume().on('end', () => setTimeout(() => response.end(body), delayMs));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
