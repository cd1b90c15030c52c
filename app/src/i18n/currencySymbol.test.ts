import { createI18n } from './createI18n';

const { t } = createI18n('ar');

it('names both currencies of an Arabic warning', () => {
  const parameters = { accountName: 'الرافدين', accountCurrency: 'USD', currency: 'IQD' };

  expect(t('errors:accountCurrencyDiffers', parameters)).toContain(
    'عملة «الرافدين» دولار أمريكي، وعملة هذا المبلغ دينار عراقي.',
  );
});

it('shows the code of a currency that has no name', () => {
  expect(t('errors:cashCountMissing', { currency: 'XYZ' })).toContain('بعملة أخرى (XYZ).');
});
