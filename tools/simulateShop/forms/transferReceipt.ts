import type { PostedDocument } from '@retail/core/domain';
import { getReceiptDraft, postTransferReceipt } from '@retail/core/services/stock';
import { syncAndReview } from '../devices/review';
import { createClerk, createDocumentId, typeQuantity } from '../staff/clerks';
import type { Clerk } from '../staff/simulation';
import { submitForm } from './corrections';

async function findReceiptId({ session }: Clerk, transferId: string): Promise<string | undefined> {
  const receipt = await session.database.reader
    .selectFrom('documents')
    .select('id')
    .where((builder) => builder.and({ type: 'transferReceipt', status: 'effective', referenceId: transferId }))
    .executeTakeFirst();
  return receipt?.id;
}

/** The host receives all goods of a transfer that is in transit. After a correction, it corrects its receipt too. */
export async function receiveTransfer({ simulation, paper, user }: Clerk, transfer: PostedDocument): Promise<void> {
  if (transfer.type !== 'stockTransfer' || !transfer.needsReceipt) return;
  await syncAndReview(simulation);
  const clerk = { ...createClerk(simulation, simulation.devices[0], user), paper };
  const receiptId = transfer.replaces && (await findReceiptId(clerk, transfer.replaces.id));
  const { sentBatches, values } = await getReceiptDraft(
    clerk.session,
    receiptId ? { receiptId } : { transferId: transfer.id },
  );
  const quantities = sentBatches.map(({ quantityThousandths }) => typeQuantity(quantityThousandths));
  simulation.log.incrementCount('event: receipt of a transfer');
  await submitForm({ ...clerk, correctedId: receiptId }, postTransferReceipt, {
    ...values,
    quantities,
    id: createDocumentId(clerk),
  });
}
