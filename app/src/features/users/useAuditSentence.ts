import { isolateLeftToRight } from '@retail/common/text';
import {
  BusinessRuleError,
  formatDecimal,
  type AuditDetails,
  type DocumentOf,
  type ErrorCode,
  type GrantablePermission,
  type PriceTier,
  type Role,
} from '@retail/core/domain';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { useRateFormat } from '../../hooks/format/useRateFormat';
import { useErrorMessage } from '../../hooks/useErrorMessage';

function formatPercent(percent: string): string {
  return isolateLeftToRight(`${percent}%`);
}

/** Returns the function that describes an audit event in a sentence. */
export function useAuditSentence(): (entry: DocumentOf<'audit'>) => string {
  const { t } = useTranslation(['users', 'common']);
  const { getCurrencyName } = useFormat();
  const formatExchangeRate = useRateFormat();
  const getErrorMessage = useErrorMessage();

  const formatPrice = (price: string): string => (price ? formatDecimal(price) : t('audit.values.empty'));
  const getPriceName = (priceTier: PriceTier | 'both'): string => t(`audit.prices.${priceTier}`);
  const getRoleName = (role: Role): string => t(`common:roles.${role}`);
  const listPermissionNames = (permissions: string): string =>
    (permissions.split(',') as GrantablePermission[])
      .map((permission) => t(`permissions.${permission}.label`))
      .join(t('audit.listSeparator'));

  function describePermissionChange(
    subject: string,
    { granted, revoked, oldMaxDiscount, newMaxDiscount }: AuditDetails<'permissionChange'>,
  ): string {
    return compact([
      t('audit.sentences.permissionChange', { subject }),
      granted && t('audit.sentences.granted', { names: listPermissionNames(granted) }),
      revoked && t('audit.sentences.revoked', { names: listPermissionNames(revoked) }),
      oldMaxDiscount !== newMaxDiscount &&
        t('audit.sentences.valueChange', {
          name: t('maxDiscount'),
          oldValue: formatPercent(oldMaxDiscount),
          newValue: formatPercent(newMaxDiscount),
        }),
    ]).join(' ');
  }

  function formatSetting(field: AuditDetails<'settingsChange'>['field'], value: string): string {
    if (field === 'vatRate') return formatPercent(value);
    if (field === 'pricesIncludeVat')
      return t(value === 'true' ? 'audit.values.vatInclusive' : 'audit.values.vatExclusive');
    return value || t('audit.values.empty');
  }

  function describeSettingsChange({ field, oldValue, newValue }: AuditDetails<'settingsChange'>): string {
    return t('audit.sentences.valueChange', {
      name: t(`audit.settings.${field}`),
      oldValue: formatSetting(field, String(oldValue)),
      newValue: formatSetting(field, String(newValue)),
    });
  }

  function describeRateChange(currency: string, details: AuditDetails<'rateChange'>): string {
    const { oldForeign, oldBase, newForeign, newBase } = details;
    const formatRate = (foreign: string, base: string): string => formatExchangeRate(currency, { foreign, base });
    return compact([
      t('audit.sentences.rateChange', { subject: getCurrencyName(currency), rate: formatRate(newForeign, newBase) }),
      oldForeign && oldBase && t('audit.sentences.previousRate', { rate: formatRate(oldForeign, oldBase) }),
    ]).join(' ');
  }

  function describeUserChange(subject: string, details: AuditDetails<'userChange'>): string {
    switch (details.change) {
      case 'created':
        return t('audit.userChanges.created', { subject, role: getRoleName(details.role) });
      case 'renamed':
        return t('audit.userChanges.renamed', { subject, oldName: details.oldName });
      case 'roleChanged':
        return t('audit.userChanges.roleChanged', {
          subject,
          oldRole: getRoleName(details.oldRole),
          role: getRoleName(details.role),
        });
      case 'disabled':
      case 'enabled':
        return t(`audit.userChanges.${details.change}`, { subject });
    }
  }

  function describeEvent({ event, subject, details }: DocumentOf<'audit'>): string {
    switch (event) {
      case 'void':
        return t('audit.sentences.void', { subject, reason: details.reason });
      case 'correction':
        return t('audit.sentences.correction', { subject, ...details }).trim();
      case 'approval': {
        const reason = getErrorMessage(new BusinessRuleError(details.code as ErrorCode, details));
        return t('audit.sentences.approval', { approverName: details.approverName, reason });
      }
      case 'backdating':
        return t('audit.sentences.backdating', { subject, businessDate: details.businessDate });
      case 'dateConfirmation':
        return t('audit.sentences.dateConfirmation', { subject, previousDate: details.previousDate });
      case 'priceChange':
        return t('audit.sentences.priceChange', {
          subject,
          unitName: details.unitName,
          priceName: getPriceName(details.priceTier),
          oldPrice: formatPrice(details.oldPrice),
          newPrice: formatPrice(details.newPrice),
        });
      case 'bulkPriceChange':
        return t('audit.sentences.bulkPriceChange', {
          subject: subject || t('audit.values.allItems'),
          priceName: getPriceName(details.priceTier),
          percent: formatPercent(details.percent),
          itemCount: details.itemCount,
        });
      case 'userChange':
        return describeUserChange(subject, details);
      case 'permissionChange':
        return describePermissionChange(subject, details);
      case 'settingsChange':
        return describeSettingsChange(details);
      case 'pinReset':
        return t(details.method === 'backupPassword' ? 'audit.sentences.pinRecovery' : 'audit.sentences.pinReset', {
          subject,
        });
      case 'rateChange':
        return describeRateChange(subject, details);
      case 'lockDateChange':
        return subject ? t('audit.sentences.lockDateChange', { subject }) : t('audit.sentences.lockDateRemoval');
      case 'lockout':
      case 'reviewDismissal':
      case 'yearClose':
      case 'yearReopen':
      case 'restore':
      case 'recoveryCodeChange':
      case 'devicePairing':
      case 'deviceRevocation':
      case 'branchLinking':
      case 'branchUnlinking':
        return t(`audit.sentences.${event}`, { subject });
    }
  }

  return describeEvent;
}
