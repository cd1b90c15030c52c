import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import { BusinessRuleError, dateField, getToday, idSchema, type DocumentLink, type IsoDate } from '../../../domain';
import { MIN_DEVICE_DATE } from '../../../domain/clock';
import { redateDocument } from '../../corrections';
import { listMisdatedDocuments, suggestTrueDate } from '../../deviceDate';
import { defineCommand, findMasterRecord, requireOpenPeriod, type CommandContext } from '../../framework';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

const LINK_COUNT = 5;

interface MisdatedDocuments extends KeyedEntry {
  deviceId: string;
  deviceCode: string;
  documentCount: number;
  /** The first few. */
  documents: DocumentLink[];
  /** The date of the last one. */
  wrongDate: IsoDate;
  suggestedDate: IsoDate;
}

/** A document that cannot be corrected, such as a cheque with a later event, stays listed. If all are, it throws why. */
async function redateDeviceDocuments(context: CommandContext, deviceId: string, date: IsoDate): Promise<void> {
  if (date > getToday(context.platform.clock)) throw new BusinessRuleError('futureDate', {}, 'businessDate');
  if (date < MIN_DEVICE_DATE) throw new BusinessRuleError('invalidDate', {}, 'businessDate');
  await requireOpenPeriod(context.db, date);
  const documents = (await listMisdatedDocuments(context)).filter((document) => document.deviceId === deviceId);
  const refusals: BusinessRuleError[] = [];
  for (const { id } of documents) {
    const refusal = await redateDocument(context, id, date);
    if (refusal) refusals.push(refusal);
  }
  if (refusals[0] && refusals.length === documents.length) throw refusals[0];
}

/** The documents that one device posted while its clock was wrong. */
export const misdatedDocuments: ReviewKind<MisdatedDocuments> = {
  needsSeveralDevices: false,
  async listEntries(context) {
    const entries: MisdatedDocuments[] = [];
    for (const documents of Object.values(groupBy(await listMisdatedDocuments(context), ({ deviceId }) => deviceId))) {
      const last = documents.at(-1);
      if (!last) continue;
      entries.push({
        key: last.id,
        deviceId: last.deviceId,
        deviceCode: (await findMasterRecord(context.db, 'device', last.deviceId))?.code ?? '',
        documentCount: documents.length,
        documents: documents.slice(0, LINK_COUNT).map(({ id, number }) => ({ id, number })),
        wrongDate: last.businessDate,
        suggestedDate: await suggestTrueDate(context, last),
      });
    }
    return entries;
  },
  repairEntry: (context, { deviceId, suggestedDate }) => redateDeviceDocuments(context, deviceId, suggestedDate),
};

/** The repair with a date that the owner chose. */
export const redateDocuments = defineCommand({
  permission: 'sync.manage',
  inputSchema: z.object({ deviceId: idSchema, businessDate: dateField }),
  run: (context, { deviceId, businessDate }) => redateDeviceDocuments(context, deviceId, businessDate),
});
