import { listMistakeNames } from '../staff/mistakes';
import { chequeBounceForm, chequeClearanceForm } from './chequeForms';
import { expenseForm, moneyTransferForm, otherIncomeForm } from './moneyForms';
import { openingStockForm } from './openingStockForm';
import { stockTransferForm, writeOffForm } from './outboundForms';
import { purchaseForm } from './purchaseForm';
import { reconciliationForm } from './reconciliationForm';
import { purchaseReturnForm, saleReturnForm } from './returnForms';
import { quoteForm, saleForm } from './saleForms';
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
  openingStockForm,
  quoteForm,
  chequeClearanceForm,
  chequeBounceForm,
  reconciliationForm,
].flatMap(listMistakeNames);
