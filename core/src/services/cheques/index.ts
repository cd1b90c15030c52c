export {
  bounceCheque,
  clearCheque,
  depositCheque,
  postOpeningCheque,
  type ChequeEventInput,
  type OpeningChequeInput,
} from './chequeCommands';
export {
  CHEQUE_LISTS,
  getChequeState,
  getChequeTotals,
  listCheques,
  type ChequeRow,
  type ChequeSearch,
} from './chequeQueries';
export { countChequesDueSoon, isChequeReminderDue, recordChequeReminder } from './dueCheques';
