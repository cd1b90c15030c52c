import { hasPermission } from '../../domain';
import { confirmRepeatedPartyName, partyInputSchema, writeParty } from '../parties';
import { defineCommand, findMasterRecord, requireApproval } from '../framework';

/**
 * Adds a customer during a sale. A user without `parties.manage` needs approval, because a cash sale could be hidden as
 * the debt of an invented customer. Repeating the command returns that customer unchanged.
 */
export const createCustomer = defineCommand({
  permission: ['sales.create', 'parties.manage'],
  inputSchema: partyInputSchema.pick({ id: true, name: true, phone: true }),
  async run(context, input) {
    const customer = await findMasterRecord(context.db, 'party', input.id);
    if (customer) return customer;
    await confirmRepeatedPartyName(context, input);
    if (!hasPermission(context.user, 'parties.manage'))
      requireApproval(context, 'newCustomer', { partyName: input.name });
    return writeParty(context, partyInputSchema.parse({ ...input, type: 'customer' }));
  },
});
