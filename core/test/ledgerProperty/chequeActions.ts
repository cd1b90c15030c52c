import fc from 'fast-check';
import { toMajorUnits } from '../../src/domain';
import { bounceCheque, clearCheque, depositCheque, listCheques } from '../../src/services/cheques';
import { getMasterRecord } from '../../src/services/framework';
import { addChequeEvent, createDebtFixtures } from '../debtFixtures';
import { defineDebtAction, directionArbitrary } from './debtActions';
import { currencyArbitrary, defineAction, indexArbitrary, pickElement } from './ledgerAction';

const eventActions = Object.entries({ depositCheque, clearCheque, bounceCheque }).map(([name, command]) =>
  defineAction(
    name,
    { direction: directionArbitrary, index: indexArbitrary },
    async ({ session, bankAccount }, { direction, index }) => {
      const { rows } = await listCheques(session, { direction, list: 'outstanding' });
      return addChequeEvent(session, command, pickElement(rows, index)?.cheque.id ?? 'missing', {
        accountId: bankAccount.id,
      });
    },
  ),
);

const endorsementAction = defineAction(
  'endorseCheque',
  { index: indexArbitrary, partyIndex: indexArbitrary, debtCurrency: currencyArbitrary, bounces: fc.boolean() },
  async ({ session, parties }, { index, partyIndex, debtCurrency, bounces }) => {
    const { rows } = await listCheques(session, { direction: 'in', list: 'held' });
    const cheque = pickElement(rows, index)?.cheque;
    if (!cheque) return;
    const currency = await getMasterRecord(session.database.reader, 'currency', cheque.currency);
    const { addPayment } = createDebtFixtures(session, pickElement(parties, partyIndex).id);
    const input = { method: 'endorsement', endorsedChequeId: cheque.id, currency: currency.id, debtCurrency } as const;
    const endorsement = await addPayment(toMajorUnits(cheque.amount, currency), input);
    return bounces ? addChequeEvent(session, bounceCheque, cheque.id) : endorsement;
  },
);

export const chequeActions = [
  defineDebtAction('addOpeningCheque', { direction: directionArbitrary }),
  ...eventActions,
  endorsementAction,
];
