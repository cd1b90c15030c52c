import { BusinessRuleError, SALE_TYPES } from '../../domain';
import { writeUblInvoice } from '../../formats/ubl';
import { requireActivation } from '../licensing';
import { loadLetterhead } from '../profiles';
import {
  defineQuery,
  findMasterRecord,
  getMasterRecord,
  getShopSettings,
  getVisibleDocument,
  loadMasterRecords,
} from '../framework';

/** Returns a sale or a sale return as a UBL file. */
export const exportUblInvoice = defineQuery({
  permission: 'files.exchange',
  async run(context, documentId: string): Promise<Uint8Array> {
    const { db } = context;
    await requireActivation(context);
    const { document: invoice, status } = await getVisibleDocument(context, documentId, SALE_TYPES);
    if (status !== 'effective') throw new BusinessRuleError('ublDocumentVoided');
    const { businessName, taxNumber } = await getShopSettings(db);
    const { phone, address } = await loadLetterhead(db);
    const party = invoice.party && (await findMasterRecord(db, 'party', invoice.party.id));
    const xml = writeUblInvoice({
      invoice,
      currency: await getMasterRecord(db, 'currency', invoice.currency),
      supplier: { name: businessName, taxNumber, phone, address },
      customer: invoice.party && { ...invoice.party, phone: party?.phone ?? null, address: party?.address ?? null },
      getItem: await loadMasterRecords(
        db,
        'item',
        invoice.lines.map(({ itemId }) => itemId),
      ),
    });
    return new TextEncoder().encode(xml);
  },
});
