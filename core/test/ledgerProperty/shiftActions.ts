import fc from 'fast-check';
import { listFloatReasons } from '../../src/domain';
import { getCashRegisterState } from '../../src/services/shifts';
import { closeTestShift, openTestShift } from '../shiftFixtures';
import { amountArbitrary, defineAction, indexArbitrary, pickElement } from './ledgerAction';

const MINOR_UNITS_PER_UNIT = { IQD: 1, USD: 100 };
const countedArbitrary = fc.oneof(fc.constant('0'), amountArbitrary);

export const shiftActions = [
  defineAction(
    'openOrCloseShift',
    { countedByCurrency: fc.record({ IQD: countedArbitrary, USD: countedArbitrary }), reasonIndex: indexArbitrary },
    async ({ session }, { countedByCurrency, reasonIndex }) => {
      const { balances, openShift } = await getCashRegisterState(session);
      const counts = balances.map(({ currency, amount }) => {
        const counted = countedByCurrency[currency];
        const difference = Number(counted) * MINOR_UNITS_PER_UNIT[currency] - amount;
        return { currency, counted, reason: pickElement(listFloatReasons(difference), reasonIndex) };
      });
      return openShift ? closeTestShift(session, openShift.id, counts) : openTestShift(session, counts);
    },
  ),
];
