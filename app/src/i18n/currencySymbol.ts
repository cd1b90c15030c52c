/** Nests the symbol of a text's `currency` parameter. A currency without a symbol shows its code. */
export const CURRENCY_SYMBOL = '$t(currencyNames:{{currency}}.symbol, {"defaultValue": "{{currency}}"})';
