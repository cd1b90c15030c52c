import fc from 'fast-check';
import { MAIN_WAREHOUSE_ID, UNTRACKED_BATCH } from '../../src/domain';
import { correctBatch } from '../../src/services/batches';
import { createId } from '../../src/services/framework';
import { addSmallerUnit, correctItemCost, undoSmallerUnit } from '../../src/services/items';
import {
  findCountProgress,
  listOpenTransfers,
  postCount,
  postOpeningStock,
  postStockTransfer,
  postWriteOff,
  saveCountLine,
} from '../../src/services/stock';
import { saveWarehouse } from '../../src/services/warehouses';
import { addTransferReceipt, addTransferToClosedBranch } from '../branchFixtures';
import { readBatches, runApproved } from '../fixtures';
import { addCountDraft, buildEntry, buildOutboundInput } from '../stockFixtures';
import {
  amountArbitrary,
  batchArbitrary,
  defineAction,
  indexArbitrary,
  pickElement,
  quantityArbitrary,
  type Scenario,
} from './ledgerAction';

const SECOND_WAREHOUSE = { id: 'second', name: 'Basement' };

const entriesArbitrary = fc.array(
  fc.tuple(quantityArbitrary, batchArbitrary).map(([quantity, batch]) => buildEntry(quantity, batch)),
  { maxLength: 2 },
);

/** Builds an outbound input for half of one batch. For an item without stock, the command refuses it. */
async function buildHalfBatchInput({ session, items }: Scenario, warehouseId: string, { itemIndex, batchIndex }) {
  const itemId = pickElement(items, itemIndex).id;
  const batch = pickElement(await readBatches(session, itemId, warehouseId), batchIndex);
  const quantityThousandths = Math.ceil(Math.abs(batch?.quantityThousandths ?? 1) / 2);
  return { ...buildOutboundInput(session, itemId, quantityThousandths, batch), warehouseId };
}

/** Sends goods into transit. Mostly it then receives the oldest transfer, which another device can receive too. */
async function transferToBranch(scenario: Scenario, parameters) {
  const { session } = scenario;
  await addTransferToClosedBranch(session, await buildHalfBatchInput(scenario, MAIN_WAREHOUSE_ID, parameters));
  const [transfer] = await listOpenTransfers(session);
  const outcome = pickElement(['received', 'received', 'lost', 'inTransit'], parameters.itemIndex);
  if (outcome !== 'inTransit') await addTransferReceipt(session, transfer.id, outcome === 'lost' ? ['0'] : undefined);
}

export const stockActions = [
  defineAction(
    'openingStock',
    { itemIndex: indexArbitrary, batches: entriesArbitrary, cost: amountArbitrary },
    ({ session, items }, { itemIndex, batches, cost }) =>
      runApproved(postOpeningStock, session, {
        id: createId(session.platform),
        itemId: pickElement(items, itemIndex).id,
        warehouseId: MAIN_WAREHOUSE_ID,
        batches,
        cost,
      }),
  ),
  // If `isPosted` is false, the line stays in the count's draft while other actions run.
  defineAction(
    'stockCount',
    { itemIndex: indexArbitrary, batches: entriesArbitrary, isPosted: fc.boolean() },
    async ({ session, items }, { itemIndex, batches, isPosted }) => {
      const draft = (await findCountProgress(session)) ?? (await addCountDraft(session));
      await runApproved(saveCountLine, session, { itemId: pickElement(items, itemIndex).id, batches });
      if (isPosted) await runApproved(postCount, session, draft);
    },
  ),
  defineAction(
    'stockTransfer',
    { itemIndex: indexArbitrary, batchIndex: indexArbitrary, isReversed: fc.constantFrom(false, false, true) },
    async (scenario, parameters) => {
      if (!parameters.isReversed && parameters.batchIndex % 2 === 1) return transferToBranch(scenario, parameters);
      await saveWarehouse(scenario.session, SECOND_WAREHOUSE);
      const warehouseIds = [MAIN_WAREHOUSE_ID, SECOND_WAREHOUSE.id];
      const [warehouseId, targetWarehouseId] = parameters.isReversed ? warehouseIds.reverse() : warehouseIds;
      const input = await buildHalfBatchInput(scenario, warehouseId, parameters);
      return runApproved(postStockTransfer, scenario.session, { ...input, targetWarehouseId });
    },
  ),
  defineAction('writeOff', { itemIndex: indexArbitrary, batchIndex: indexArbitrary }, async (scenario, parameters) => {
    const input = await buildHalfBatchInput(scenario, MAIN_WAREHOUSE_ID, parameters);
    return runApproved(postWriteOff, scenario.session, { ...input, reason: 'damaged' });
  }),
  defineAction(
    'batchCorrection',
    { itemIndex: indexArbitrary, batchIndex: indexArbitrary, newBatch: batchArbitrary },
    async ({ session, items }, { itemIndex, batchIndex, newBatch }) => {
      const itemId = pickElement(items, itemIndex).id;
      const batch = pickElement(await readBatches(session, itemId), batchIndex) ?? UNTRACKED_BATCH;
      return runApproved(correctBatch, session, { id: createId(session.platform), itemId, batch, ...newBatch });
    },
  ),
  defineAction(
    'costCorrection',
    { itemIndex: indexArbitrary, cost: amountArbitrary, replacesEnteredCost: fc.boolean() },
    ({ session, items }, { itemIndex, ...input }) =>
      runApproved(correctItemCost, session, {
        ...input,
        id: createId(session.platform),
        itemId: pickElement(items, itemIndex).id,
      }),
  ),
  defineAction(
    'unitConversion',
    { itemIndex: indexArbitrary, factor: fc.constantFrom('2', '3', null) },
    ({ session, items }, { itemIndex, factor }) => {
      const input = { id: createId(session.platform), itemId: pickElement(items, itemIndex).id };
      return factor === null
        ? runApproved(undoSmallerUnit, session, input)
        : runApproved(addSmallerUnit, session, { ...input, name: `1/${factor}`, factor, retailPrice: '400' });
    },
  ),
];
