import { bounceCheque, clearCheque, depositCheque, listCheques } from '../../src/services/cheques';
import { addChequeEvent } from '../debtFixtures';
import { defineDebtAction, directionArbitrary } from './debtActions';
import { defineAction, indexArbitrary, pickElement } from './ledgerAction';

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

export const chequeActions = [defineDebtAction('addOpeningCheque', { direction: directionArbitrary }), ...eventActions];
