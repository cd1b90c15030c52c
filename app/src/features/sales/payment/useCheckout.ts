import { BusinessRuleError, type Currency, type IsoDate, type Party } from '@retail/core/domain';
import {
  buildCheckoutTerms,
  setCartParty,
  type Cart,
  type CartDocument,
  type CheckoutTerms,
} from '@retail/core/domain/sales';
import { buildCheckoutInput, postSale } from '@retail/core/services/sales';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { usePostingCommand } from '../../corrections';
import { usePostingPrint } from '../../printing';
import { useCartSettings, useCartStore } from '../cart/useCart';
import type { PaymentDraft } from './usePaymentDraft';

export interface Checkout extends CheckoutTerms {
  cart: Cart;
  dueDate: IsoDate | null;
  setDueDate: (dueDate: IsoDate | null) => void;
  /** Does not reprice the cart, since the customer has already been told the total. */
  setCustomer: (party: Party | null) => void;
  /** True after an attempt to sell on credit without a customer. */
  isCustomerMissing: boolean;
  submitSale: (draft: PaymentDraft, options: { printsReceipt: boolean }) => void;
  isPending: boolean;
}

/** Posts the cart at the prices and rates of the moment at which the payment screen opened. */
export function useCheckout(datedCurrencies: readonly Currency[]): Checkout {
  const { t } = useTranslation('sales');
  const navigation = useAppNavigation();
  const { requestConfirmation, showError } = useDialogs();
  const getErrorMessage = useErrorMessage();
  const canOperateShift = usePermission('shifts.operate');
  const store = useCartStore();
  const [settings] = useState(useCartSettings());
  const [cart, setCart] = useState(store.getCart());
  const [terms] = useState(() => buildCheckoutTerms(cart, settings, datedCurrencies));
  const [dueDate, setDueDate] = useState<IsoDate | null>(cart.original?.dueDate ?? null);
  const [isCustomerMissing, setIsCustomerMissing] = useState(false);
  const printPostedDocument = usePostingPrint();
  const isPrintRequested = useRef(false);
  const { command, showReplacement } = usePostingCommand(postSale, cart.original);

  function handlePostedSale(sale: CartDocument): void {
    store.completeCart(sale);
    if (showReplacement) showReplacement(sale);
    else navigation.popTo('Sale');
    printPostedDocument(sale, { isRequested: isPrintRequested.current });
  }

  async function promptToOpenShift(refusal: unknown): Promise<void> {
    const options = { title: t('shift.title'), message: getErrorMessage(refusal), confirmLabel: t('shift.open') };
    if (await requestConfirmation(options)) navigation.navigate('Shift');
  }

  function handleError(error: unknown): void {
    const code = error instanceof BusinessRuleError ? error.code : null;
    if (canOperateShift && (code === 'shiftRequired' || code === 'shiftOfAnotherUser'))
      return void promptToOpenShift(error);
    if (code === 'creditNeedsParty') return setIsCustomerMissing(true);
    if (code === 'saleAmountsChanged') navigation.goBack();
    showError(error);
  }

  const { runCommand, isPending } = useCommand(command, { onSuccess: handlePostedSale, onError: handleError });

  function submitSale({ tenders, settlement }: PaymentDraft, { printsReceipt }: { printsReceipt: boolean }): void {
    if (settlement instanceof BusinessRuleError) return showError(settlement);
    isPrintRequested.current = printsReceipt;
    runCommand(buildCheckoutInput(cart, settings, { payable: terms.payable, tenders, dueDate }));
  }

  function setCustomer(party: Party | null): void {
    setCart(setCartParty(cart, party));
    store.updateCart((current) => setCartParty(current, party));
    setIsCustomerMissing(false);
  }

  return { ...terms, cart, dueDate, setDueDate, setCustomer, isCustomerMissing, submitSale, isPending };
}
