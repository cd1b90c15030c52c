import { createCart, refreshCartItems, toStoredCart, type Cart, type CartDocument } from '@retail/core/domain/sales';
import { createId, type Session } from '@retail/core/services/framework';
import { getItems } from '@retail/core/services/items';
import { getCorrectionCart, holdSale, removeHeldSale, restoreCart } from '@retail/core/services/sales';
import { findAutosave, saveAutosave } from '@retail/core/services/startup';
import { createStore, type StoreApi } from 'zustand';

export const CART_AUTOSAVE_NAME = 'cart';

export interface CartState {
  cart: Cart;
  /** The sale or quote that was posted last. */
  lastDocument: CartDocument | null;
  hasAutosaveFailed: boolean;
  /** True once the user has changed the cart of a correction. */
  isCorrectionEdited: boolean;
}

/**
 * One user's cart. It outlives the screens that show it, and autosaves every change. With `correctedId` it is instead the
 * cart of one correction, which leaves the sale in progress alone and is not autosaved.
 */
export class CartStore {
  readonly state: StoreApi<CartState>;
  private isRestored = false;
  private readonly deferredScans: string[] = [];

  constructor(
    private readonly session: Session,
    private readonly baseCurrency: string,
    private readonly correctedId?: string,
  ) {
    this.state = createStore<CartState>(() => ({
      cart: this.createEmptyCart(),
      lastDocument: null,
      hasAutosaveFailed: false,
      isCorrectionEdited: false,
    }));
  }

  getCart(): Cart {
    return this.state.getState().cart;
  }

  /** The first call loads the autosave or the corrected document. Later calls read the cart's items again. */
  async loadCart(): Promise<void> {
    if (!this.isRestored) return this.loadInitialCart();
    const itemIds = this.getCart().lines.map((line) => line.item.id);
    const items = await getItems(this.session, itemIds);
    this.updateCart((cart) => refreshCartItems(cart, items));
  }

  updateCart(update: (cart: Cart) => Cart): void {
    const cart = update(this.getCart());
    if (cart === this.getCart()) return;
    this.state.setState({ cart, isCorrectionEdited: !!this.correctedId });
    if (!this.correctedId) void this.autosaveCart(cart);
  }

  clearCart(): void {
    this.updateCart(() => this.createEmptyCart());
  }

  /** Clears the cart if it is still the one posted as `document`. A repeated post must not clear the next cart. */
  completeCart(document: CartDocument): void {
    this.state.setState({ lastDocument: document });
    if (this.getCart().id === document.id) this.clearCart();
  }

  async holdCart(): Promise<void> {
    if (this.getCart().lines.length === 0) return;
    await holdSale(this.session, toStoredCart(this.getCart()));
    this.clearCart();
  }

  /** Holds the current cart, and continues with `cart`, which may be a held one. */
  async switchCart(cart: Cart): Promise<void> {
    await this.holdCart();
    // Commands run in order, so the autosave is written before the held sale is removed.
    this.updateCart(() => cart);
    await removeHeldSale(this.session, cart.id);
  }

  /** Queues a barcode that was scanned on the payment screen. The sale screen reads it with `takeDeferredScans`. */
  deferScan(text: string): void {
    this.deferredScans.push(text);
  }

  takeDeferredScans(): string[] {
    return this.deferredScans.splice(0);
  }

  private createEmptyCart(): Cart {
    return createCart(createId(this.session.platform), this.baseCurrency);
  }

  private async loadInitialCart(): Promise<void> {
    const cart = this.correctedId
      ? await getCorrectionCart(this.session, this.correctedId)
      : await restoreCart(this.session, await findAutosave(this.session, CART_AUTOSAVE_NAME));
    if (cart && !this.isRestored) this.state.setState({ cart });
    this.isRestored = true;
  }

  private async autosaveCart(cart: Cart): Promise<void> {
    const value = cart.lines.length === 0 ? null : toStoredCart(cart);
    try {
      await saveAutosave(this.session, { name: CART_AUTOSAVE_NAME, value });
      // Every `setState` renders the sale screen, so a successful autosave sets nothing unless it clears a failure.
      if (this.state.getState().hasAutosaveFailed) this.state.setState({ hasAutosaveFailed: false });
    } catch {
      this.state.setState({ hasAutosaveFailed: true });
    }
  }
}
