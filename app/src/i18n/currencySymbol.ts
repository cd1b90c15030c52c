/** Nests the symbol of a text's `currency` parameter. A currency without a symbol shows its code. */
export const CURRENCY_SYMBOL = '$t(currencyNames:{{currency}}.symbol, {"defaultValue": "{{currency}}"})';

/** Nests the name of the currency in a text's `parameterName`. A currency without a name shows its code. */
export function nestCurrencyName(parameterName: string): string {
  return `$t(currencyNames:{{${parameterName}}}.name, {"defaultValue": "{{${parameterName}}}"})`;
}
