import { listMistakeNames } from '../staff/paperwork';
import { expenseForm, moneyTransferForm, otherIncomeForm } from './moneyForms';
import { stockTransferForm, writeOffForm } from './outboundForms';
import { purchaseForm } from './purchaseForm';
import { purchaseReturnForm, saleReturnForm } from './returnForms';
import { saleForm } from './saleForm';
import { paymentForm, receiptForm } from './voucherForms';

export const MISTAKE_NAMES = [
  saleForm,
  purchaseForm,
  saleReturnForm,
  purchaseReturnForm,
  receiptForm,
  paymentForm,
  expenseForm,
  otherIncomeForm,
  moneyTransferForm,
  stockTransferForm,
  writeOffForm,
].flatMap(listMistakeNames);
