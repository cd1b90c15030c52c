import { z } from 'zod';
import { currencyCodeSchema, idSchema, nameField } from '../../domain';
import { defineCommand, findMasterRecord, getMasterRecord, saveMasterRecord } from '../shared';

/** Adds the account that card payments go to. Repeating the command returns that account unchanged. */
export const createBankAccount = defineCommand({
  permission: 'accounts.manage',
  inputSchema: z.object({ id: idSchema, name: nameField, currency: currencyCodeSchema }),
  async run(context, { id, name, currency }) {
    const { id: defaultCurrency } = await getMasterRecord(context.db, 'currency', currency);
    const account = await findMasterRecord(context.db, 'moneyAccount', id);
    return account ?? saveMasterRecord(context, 'moneyAccount', { id, type: 'bank', name, defaultCurrency });
  },
});
