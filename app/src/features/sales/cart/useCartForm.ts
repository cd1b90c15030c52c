import type { Cart } from '@retail/core/domain/sales';
import { parseInput, type Session } from '@retail/core/services/framework';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useCommandForm, type CommandForm } from '../../../components/form/useCommandForm';
import { useCartStore } from './useCart';

interface CartFormOptions<Values, Edit> {
  schema: z.ZodType<Edit, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  applyEdit: (cart: Cart, edit: Edit) => Cart;
  onSuccess: () => void;
}

/** A form that edits the cart. An error from `schema` or `applyEdit` appears at its field. */
export function useCartForm<Values extends FieldValues, Edit>(
  options: CartFormOptions<Values, Edit>,
): CommandForm<Values> {
  const store = useCartStore();
  function editCart(_session: Session, values: Values): Promise<void> {
    store.updateCart((cart) => options.applyEdit(cart, parseInput(options.schema, values)));
    return Promise.resolve();
  }
  return useCommandForm(editCart, options);
}
