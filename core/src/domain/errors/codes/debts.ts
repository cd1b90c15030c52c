export type DebtsErrorCode = 'moneyAccountRequired' | 'cashRegisterOfAnotherDevice';
