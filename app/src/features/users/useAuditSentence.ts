import { isolateLeftToRight } from '@retail/common/text';
import {
  BusinessRuleError,
  formatDecimal,
  type DocumentOf,
  type ErrorCode,
  type GrantablePermission,
  type PriceTier,
  type Role,
} from '@retail/core/domain';
import type { ShopSettingsInput } from '@retail/core/services/settings';
import type { UserChange } from '@retail/core/services/users';
import { compact, mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { useRateFormat } from '../../hooks/format/useRateFormat';
import { useErrorMessage } from '../../hooks/useErrorMessage';

type Details = Partial<Record<string, string>>;

function formatPercent(percent = ''): string {
  return isolateLeftToRight(`${percent}%`);
}

/** Returns the function that describes an audit event in a sentence. */
export function useAuditSentence(): (entry: DocumentOf<'audit'>) => string {
  const { t } = useTranslation(['users', 'common']);
  const { getCurrencyName } = useFormat();
  const formatExchangeRate = useRateFormat();
  const getErrorMessage = useErrorMessage();

  const formatPrice = (price = ''): string => (price ? formatDecimal(price) : t('audit.values.empty'));
  const getPriceName = (priceTier = ''): string => t(`audit.prices.${priceTier as PriceTier | 'both'}`);
  const getRoleName = (role = ''): string => role && t(`common:roles.${role as Role}`);
  const listPermissionNames = (permissions: string): string =>
    (permissions.split(',') as GrantablePermission[])
      .map((permission) => t(`permissions.${permission}.label`))
      .join(t('audit.listSeparator'));

  function describePermissionChange(
    subject: string,
    { granted, revoked, oldMaxDiscount, newMaxDiscount }: Details,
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

  function formatSetting(field: keyof ShopSettingsInput, value = ''): string {
    if (field === 'vatRate') return formatPercent(value);
    if (field === 'pricesIncludeVat')
      return t(value === 'true' ? 'audit.values.vatInclusive' : 'audit.values.vatExclusive');
    return value || t('audit.values.empty');
  }

  function describeRateChange(currency: string, { oldForeign, oldBase, newForeign, newBase }: Details): string {
    const formatRate = (foreign = '', base = ''): string => formatExchangeRate(currency, { foreign, base });
    return compact([
      t('audit.sentences.rateChange', { subject: getCurrencyName(currency), rate: formatRate(newForeign, newBase) }),
      oldBase && t('audit.sentences.previousRate', { rate: formatRate(oldForeign, oldBase) }),
    ]).join(' ');
  }

  return (entry) => {
    const { event, subject } = entry;
    const details: Details = mapValues(entry.details, String);
    switch (event) {
      case 'approval': {
        const reason = getErrorMessage(new BusinessRuleError(details.code as ErrorCode, entry.details));
        return t('audit.sentences.approval', { approverName: details.approverName, reason });
      }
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
        return t(`audit.userChanges.${details.change as UserChange}`, {
          subject,
          oldName: details.oldName,
          role: getRoleName(details.role),
          oldRole: getRoleName(details.oldRole),
        });
      case 'permissionChange':
        return describePermissionChange(subject, details);
      case 'settingsChange': {
        const field = details.field as keyof ShopSettingsInput;
        return t('audit.sentences.valueChange', {
          name: t(`audit.settings.${field}`),
          oldValue: formatSetting(field, details.oldValue),
          newValue: formatSetting(field, details.newValue),
        });
      }
      case 'pinReset':
        return t(details.method === 'backupPassword' ? 'audit.sentences.pinRecovery' : 'audit.sentences.pinReset', {
          subject,
        });
      case 'rateChange':
        return describeRateChange(subject, details);
      case 'lockDateChange':
        return subject ? t('audit.sentences.lockDateChange', { subject }) : t('audit.sentences.lockDateRemoval');
      default:
        return t(`audit.sentences.${event}`, { replace: { ...details, subject } });
    }
  };
}
