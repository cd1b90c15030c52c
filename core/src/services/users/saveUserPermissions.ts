import { difference, intersection } from 'es-toolkit';
import { z } from 'zod';
import { BusinessRuleError, GRANTABLE_PERMISSIONS, idSchema, percentageField } from '../../domain';
import { defineCommand, getMasterRecord, saveMasterRecord, writeAuditEvent } from '../framework';

export const saveUserPermissions = defineCommand({
  permission: 'users.manage',
  inputSchema: z.object({
    userId: idSchema,
    permissions: z.array(z.enum(GRANTABLE_PERMISSIONS)),
    maxDiscountPercent: percentageField,
  }),
  loadCurrentInput: async ({ db }, { userId }) => ({ ...(await getMasterRecord(db, 'user', userId)), userId }),
  async run(context, input) {
    const user = await getMasterRecord(context.db, 'user', input.userId);
    if (user.role === 'owner') throw new BusinessRuleError('ownerPermissionsFixed');

    const { maxDiscountPercent } = input;
    const permissions = intersection(GRANTABLE_PERMISSIONS, input.permissions);
    const granted = difference(permissions, user.permissions).join(',');
    const revoked = difference(user.permissions, permissions).join(',');
    if (!granted && !revoked && maxDiscountPercent === user.maxDiscountPercent) return;

    await saveMasterRecord(context, 'user', { ...user, permissions, maxDiscountPercent });
    await writeAuditEvent(context, {
      event: 'permissionChange',
      subject: user.name,
      details: { granted, revoked, oldMaxDiscount: user.maxDiscountPercent, newMaxDiscount: maxDiscountPercent },
    });
  },
});
