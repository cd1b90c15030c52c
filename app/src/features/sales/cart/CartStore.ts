import type { Invoice } from '@retail/core/domain';
import { createCart, refreshCartItems, toStoredCart, type Cart } from '@retail/core/domain/sales';
import { createId, type Session } from '@retail/core/services/framework';
import { getItems } from '@retail/core/services/items';
import { holdSale, removeHeldSale, restoreCart } from '@retail/core/services/sales';
import { findAutosave, saveAutosave } from '@retail/core/services/startup';

export const CART_AUTOSAVE_NAME = 'cart';

export interface CartState {
  cart: Cart;
  /** The sale or quote that was posted last. */
  lastDocument: Invoice | null;
  hasAutosaveFailed: boolean;
}

/** One user's cart. It outlives the screens that show it, and autosaves every change. */
export class CartStore {
  private state: CartState;
  private isRestored = false;
  private readonly deferredScans: string[] = [];
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly session: Session,
    private readonly baseCurrency: string,
  ) {
    this.state = { cart: this.createEmptyCart(), lastDocument: null, hasAutosaveFailed: false };
  }

  readonly getState = (): CartState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** The first call restores the autosave. Later calls read the cart's items again. */
  async loadCart(): Promise<void> {
    if (!this.isRestored) return this.restoreAutosave();
    const itemIds = this.state.cart.lines.map((line) => line.item.id);
    const items = await getItems(this.session, itemIds);
    this.updateCart((cart) => refreshCartItems(cart, items));
  }

  updateCart(update: (cart: Cart) => Cart): void {
    const cart = update(this.state.cart);
    if (cart === this.state.cart) return;
    this.setState({ cart });
    void this.autosaveCart(cart);
  }

  clearCart(): void {
    this.updateCart(() => this.createEmptyCart());
  }

  /** Starts the next sale, unless a repeated post of `document` has already done so. */
  completeCart(document: Invoice): void {
    this.setState({ lastDocument: document });
    if (this.state.cart.id === document.id) this.clearCart();
  }

  async holdCart(): Promise<void> {
    if (this.state.cart.lines.length === 0) return;
    await holdSale(this.session, toStoredCart(this.state.cart));
    this.clearCart();
  }

  /** Holds the current cart, and continues with `cart`, which may be a held one. */
  async switchCart(cart: Cart): Promise<void> {
    await this.holdCart();
    // Commands run in order, so the autosave is written before the held sale is removed.
    this.updateCart(() => cart);
    await removeHeldSale(this.session, cart.id);
  }

  /** Keeps a barcode that was scanned during payment until the sale screen shows a cart again. */
  deferScan(text: string): void {
    this.deferredScans.push(text);
  }

  takeDeferredScans(): string[] {
    return this.deferredScans.splice(0);
  }

  private createEmptyCart(): Cart {
    return createCart(createId(this.session.platform), this.baseCurrency);
  }

  private setState(changes: Partial<CartState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }

  private async restoreAutosave(): Promise<void> {
    const cart = await restoreCart(this.session, await findAutosave(this.session, CART_AUTOSAVE_NAME));
    if (cart && !this.isRestored) this.setState({ cart });
    this.isRestored = true;
  }

  private async autosaveCart(cart: Cart): Promise<void> {
    const value = cart.lines.length === 0 ? null : toStoredCart(cart);
    const hasAutosaveFailed = await saveAutosave(this.session, { name: CART_AUTOSAVE_NAME, value }).then(
      () => false,
      () => true,
    );
    if (hasAutosaveFailed !== this.state.hasAutosaveFailed) this.setState({ hasAutosaveFailed });
  }
}
